export * from './accuracy';
export * from './badges';
export * from './fold';
export * from './ranks';
export * from './review';
export * from './summary';
export * from './tricky';
export * from './upNext';
