/** One loaded sound. Any of these may throw or reject. */
export interface Clip {
  rewind: () => Promise<void>;
  play: () => Promise<void> | void;
  pause: () => void;
}
