export * from './arithmetic';
export * from './avatars';
export * from './days';
export * from './input';
export * from './practice';
export * from './progress';
