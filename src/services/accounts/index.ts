export * from './account';
export * from './adult';
export * from './enrol';
export * from './lock';
export * from './pin';
export * from './unreadable';
export * from './useAdultLive';
