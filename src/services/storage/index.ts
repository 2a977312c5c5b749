export * from './deviceStorage';
export type { Flaw } from './format';
export * from './windows';
export * from './rememberedState';
