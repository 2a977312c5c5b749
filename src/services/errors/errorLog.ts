import { createStore } from 'zustand/vanilla';
import { deviceClock } from '../clock';
import { describeError } from './describeError';
import { reasonOf, type FailureReason } from './failure';

export interface LoggedError {
  at: number;
  /** What the app was doing. */
  during: string;
  text: string;
}

/** The latest errors on this device, oldest first. */
export const errorLog = createStore<{ entries: LoggedError[] }>(() => ({ entries: [] }));

export const MOST_LOGGED_ERRORS = 30;
const REPEAT_MS = 60 * 60_000;
const EVERYDAY: FailureReason[] = ['offline', 'signInCancelled'];

const logged = new WeakSet<Error>();
let knownNames = (): string[] => [];

/** Tells the log which names the device holds, so that it can leave them out. */
export function keepOutOfLog(names: () => string[]): void {
  knownNames = names;
}

/** Records an error with its causes. `during` is fixed words, and never anything of a user's. */
export function logError(during: string, error: unknown): void {
  if (EVERYDAY.includes(reasonOf(error))) return;
  if (error instanceof Error) {
    if (logged.has(error)) return;
    logged.add(error);
  }
  const entry = { at: deviceClock.now(), during, text: describeError(error, knownNames()) };
  const { entries } = errorLog.getState();
  // Something that is retried would otherwise crowd out all else.
  const repeated = entries.some(
    (old) => old.during === during && old.text === entry.text && entry.at - old.at < REPEAT_MS,
  );
  if (!repeated) errorLog.setState({ entries: [...entries, entry].slice(-MOST_LOGGED_ERRORS) });
}

/** For `.catch`, where the app can carry on without the work. */
export function logAs(during: string): (error: unknown) => void {
  return (error) => logError(during, error);
}
