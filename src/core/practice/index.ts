export * from './game';
export * from './loop';
export * from './marking';
export * from './samples';
export * from './plans';
export * from './record';
export * from './replay';
