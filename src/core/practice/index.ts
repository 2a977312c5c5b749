export * from './game';
export * from './loop';
export * from './marking';
