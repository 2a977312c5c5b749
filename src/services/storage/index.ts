export * from './deviceStorage';
export * from './otherWindow';
