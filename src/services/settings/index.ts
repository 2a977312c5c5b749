export * from './booklets';
export * from './preferences';
