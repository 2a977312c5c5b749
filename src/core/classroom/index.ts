export * from './limits';
export * from './linkRequests';
export * from './owed';
export * from './task';
export * from './taskDraft';
export * from './taskResult';
