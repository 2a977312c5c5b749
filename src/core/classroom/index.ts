export * from './limits';
export * from './roster';
export * from './task';
export * from './taskDraft';
export * from './taskResult';
