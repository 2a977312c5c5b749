export type { StrategyKind } from './kinds';
export { strategyFor } from './strategy';
