export * from './createSync';
export * from './deviceSync';
export * from './followPupil';
