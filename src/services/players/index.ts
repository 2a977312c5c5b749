export * from './classTasks';
export * from './devicePlayers';
export * from './history';
export { createPlayers, type Players } from './createPlayers';
export { NOTHING_SENT, type Ledger } from './ledger';
export type { Outcome } from './outcome';
export { DAYS_KEPT, daysLeft, MOST_PLAYERS, type Player } from './player';
export type { Identity, Enrolment } from './profile';
export { progressOf } from './progress';
