export * from './limits';
export * from './owed';
export * from './roster';
export * from './task';
export * from './taskDraft';
export * from './taskResult';
