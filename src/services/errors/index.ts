export * from './errorLog';
export * from './failure';
