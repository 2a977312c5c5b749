export * from './desk';
export * from './liveLink';
export * from './presence';
