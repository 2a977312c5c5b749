import * as v from 'valibot';
import { deviceClock } from '../clock';
import { errorLog, MOST_LOGGED_ERRORS } from '../errors';
import { storage } from './deviceStorage';
import * as field from './fields';
import { storedValue } from './storedValue';

// Storage itself needs the clock and the error log, so they live in memory and are stored from here.

export async function rememberClock(): Promise<void> {
  const schema = v.object({ aheadMs: v.number(), heardAt: v.nullable(field.time) });
  const stored = storedValue(storage, 'clock', schema, deviceClock.correction.getState());
  await stored.load();
  deviceClock.correction.setState(stored.getState());
  deviceClock.correction.subscribe(stored.change);
}

export async function rememberErrors(): Promise<void> {
  const entry = v.object({ at: field.time, during: v.string(), text: v.string() });
  const stored = storedValue(storage, 'errors', v.object({ entries: v.array(entry) }), {
    entries: [],
  });
  await stored.load();
  const sinceStart = errorLog.getState().entries;
  const entries = [...stored.getState().entries, ...sinceStart].slice(-MOST_LOGGED_ERRORS);
  errorLog.setState({ entries });
  if (sinceStart.length > 0) stored.change({ entries });
  errorLog.subscribe(stored.change);
}
