export * from './classFacts';
export * from './classNeeds';
export type { Concern } from './concerns';
