export { classFacts, type FactCount } from './classFacts';
export * from './classNeeds';
export type { Concern } from './concerns';
export * from './evidence';
