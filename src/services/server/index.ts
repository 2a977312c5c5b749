export type * from './adultServer';
export type * from './firebase/settings';
export type * from './pupilServer';
export type * from './server';
export type * from './types';
export * from './online';
export * from './schoolwork';
export * from './setup';
export * from './useLive';
