// Reach the values here only through import(), so that Firebase loads when it is first needed.
export { persistence } from './persistence';
export { createServer, type Adult, type Server } from './server';
export type { AdultServer } from './adultServer';
export type { PupilServer } from './pupilServer';
export type { PupilRecords } from './records';
export type * from './types';
