export * from './authority';
export * from './calls';
export * from './choices';
export * from './documents';
export * from './gameDocuments';
export * from './refusals';
