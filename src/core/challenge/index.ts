export * from './challenge';
export * from './judge';
export * from './timing';
