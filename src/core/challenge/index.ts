export * from './challenge';
export * from './judge';
export * from './result';
export * from './timing';
