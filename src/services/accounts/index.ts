export * from './account';
export * from './adult';
export * from './enrol';
export * from './lock';
export * from './pin';
export * from './ties';
export * from './unreadable';
export * from './useAdultLive';
