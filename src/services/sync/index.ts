export * from './createSync';
export * from './deviceSync';
export type { Departure } from './enrolments';
export * from './followPupil';
