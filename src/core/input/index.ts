export * from './joinCode';
export * from './nickname';
export * from './reading';
