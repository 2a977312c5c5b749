export * from './choosing';
export * from './label';
export * from './schema';
export * from './topic';
