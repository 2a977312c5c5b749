export * from './createSync';
export { takeSummary } from './sendQueue';
