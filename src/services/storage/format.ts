import * as v from 'valibot';

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

/** Turns one version's stored data into the next's. If it throws, the record counts as damaged. */
export type Step = (data: never) => unknown;

/** How one kind of record is stored. See docs/changing-a-stored-format.md. */
export interface RecordFormat<Value> {
  /** From version 1 to 2, then from 2 to 3, and so on. So they also give the current version. */
  steps?: readonly Step[];
  /** Checks the current version's data, and fills in its defaults. */
  schema: RecordSchema<Value>;
  /** The data to store, where that is not the value itself. */
  pack?(value: Value): unknown;
}

/** Why a record can't be read. */
export type Flaw = 'damaged' | 'newer';

/** A record that does not exist has neither a value nor a flaw. */
export interface Found<Value> {
  value: Value | null;
  flaw: Flaw | null;
}

const envelope = v.object({ v: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

export function encode<Value>({ steps = [], pack }: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ v: steps.length + 1, data: pack ? pack(value) : value });
}

/** Migrates in memory alone, so a record is always wholly of one version on the disk. */
export function decode<Value>(
  { steps = [], schema }: RecordFormat<Value>,
  text: string,
): Found<Value> {
  try {
    const { v: version, data } = v.parse(envelope, JSON.parse(text));
    if (version > steps.length + 1) return { value: null, flaw: 'newer' };
    const current = steps.slice(version - 1).reduce((older, step) => step(older as never), data);
    return { value: v.parse(schema, current), flaw: null };
  } catch {
    return { value: null, flaw: 'damaged' };
  }
}

/** For a place that holds such a record or nothing. */
export function orNull<Value>(format: RecordFormat<Value>): RecordFormat<Value | null> {
  const { steps = [], schema, pack } = format;
  return {
    steps: steps.map((step) => (data: never) => (data === null ? null : step(data))),
    schema: v.nullable(schema),
    pack: (value) => (value !== null && pack ? pack(value) : value),
  };
}

/** For a record that holds several of another kind, and shares their version. */
export function listOf<Value>(format: RecordFormat<Value>): RecordFormat<Value[]> {
  const { steps = [], schema, pack } = format;
  return {
    steps: steps.map((step) => (list: never[]) => list.map(step)),
    schema: v.array(schema),
    pack: (values) => (pack ? values.map(pack) : values),
  };
}
