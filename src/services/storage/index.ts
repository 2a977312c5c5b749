export * from './shelf';
export * from './storedValue';
export * as field from './fields';
