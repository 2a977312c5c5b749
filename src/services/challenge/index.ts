export type { ClientState } from './client';
export { markTold } from './entries';
export * from './presence';
export * from './racing';
