/** One change to what is stored. */
export type Change =
  | { kind: 'write'; key: string; text: string }
  | { kind: 'remove'; keys: string[] }
  | { kind: 'erase'; folder: string };

/** Text under keys, kept by a phone or a browser. */
export interface Disk {
  read(key: string): Promise<string | null>;
  keysUnder(folder: string): Promise<string[]>;
  /** Makes as many of the first changes as it can make all or none of, and says how many. */
  apply(changes: readonly Change[]): Promise<number>;
}

/** Every key of the app's own starts with this. */
export const ROOT = 'tallyhop/';
