export type { StrategyKind } from './kinds';
export { productGroups } from './multiplying';
export { hasCounters, strategyFor } from './strategy';
