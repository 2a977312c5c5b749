export * from './authority';
export * from './callGroups';
export * from './calls';
export * from './choices';
export * from './documents';
export * from './gameDocuments';
export * from './grants';
export * from './refusals';
