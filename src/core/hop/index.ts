export * from './question';
export type { HopStart } from './situation';
