export * from './label';
export * from './topic';
