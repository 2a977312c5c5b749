import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Clock {
  /** For dates: the server's time once this device has heard it, and until then its own. */
  now(): number;
  sleep(ms: number): Promise<void>;
}

/** What the server last said, which is worth keeping through a restart. */
export interface Correction {
  /** How far the server's clock is ahead of the device's. */
  aheadMs: number;
  /** The server's time as it spoke, or null if it never has. */
  heardAt: number | null;
}

export interface CorrectedClock extends Clock {
  /** For durations. It never runs backwards, but on a phone it can stand still during sleep. */
  monotonic(): number;
  /** Sets the clock by the reply to a request that has just been sent. */
  setBy<Reply extends { now: number }>(request: Promise<Reply>): Promise<Reply>;
  /** The server has been heard since the app started, and since the device's clock last leapt. */
  isSure(): boolean;
  /** Changes whenever the time leaps or is set. */
  correction: StoreApi<Correction>;
}

interface Sources extends Pick<CorrectedClock, 'monotonic' | 'sleep'> {
  /** The date and time in the device's settings. */
  wall(): number;
}

/** The two clocks of one device drift apart by less than this between readings. */
const LEAP_MS = 2000;
const STALE_MS = 60_000;

export function createClock({ wall, monotonic, sleep }: Sources): CorrectedClock {
  const correction = createStore<Correction>(() => ({ aheadMs: 0, heardAt: null }));
  let lastGap = wall() - monotonic();
  let sure = false;
  // Screens read the time as they draw, when they must not be told of a change, so the store
  // follows this a moment later.
  let current = correction.getState();
  correction.subscribe((next) => (current = next));

  function adjust(aheadMs: number): void {
    current = { ...current, aheadMs };
    void Promise.resolve().then(() => correction.setState(current));
  }

  function now(): number {
    const time = wall();
    const gap = time - monotonic();
    const leap = Math.round(gap - lastGap);
    lastGap = gap;

    const { heardAt } = current;
    if (heardAt === null) return time;
    // A leap forward may be sleep, so it stands until the server is heard. One back is never real.
    if (Math.abs(leap) > LEAP_MS) {
      sure = false;
      adjust(current.aheadMs - Math.min(0, leap));
    }
    // The clock was put back while the app was closed, perhaps to the right time.
    if (time + current.aheadMs < heardAt - LEAP_MS) adjust(Math.max(0, heardAt - time));
    return time + current.aheadMs;
  }

  return {
    now,
    monotonic,
    sleep,
    correction,
    isSure() {
      now();
      return sure;
    },
    async setBy(request) {
      const sent = { wall: wall(), monotonic: monotonic() };
      const reply = await request;
      const tookMs = monotonic() - sent.monotonic;
      // A reply that waited while the app was suspended tells a time long past.
      if (tookMs > STALE_MS || Math.abs(wall() - sent.wall - tookMs) > LEAP_MS) return reply;

      // The server read its clock between the request and the reply. A time that still fits
      // between the two stands, since it may have come from a quicker reply.
      const lead = now() - reply.now;
      const fits = lead >= 0 && lead <= tookMs;
      sure = true;
      correction.setState({ aheadMs: current.aheadMs - (fits ? 0 : lead), heardAt: reply.now });
      return reply;
    },
  };
}
