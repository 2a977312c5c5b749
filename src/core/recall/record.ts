import * as v from 'valibot';
import { factKey, OPS, toQuestion, type Op, type Question } from '../arithmetic';
import { daysBetween, type Day } from '../days';
import { TRIES, type History, type Tries, type Visit } from './history';

/**
 * What a pupil knows. It is packed, because it travels in the summary and must hold five days of each
 * of 342 facts in 12 kB. A visit takes three characters.
 */
export const recallSchema = v.object({
  /** Entries such as `6*8:1…`, between spaces: the fact, its credit, then its visits. */
  facts: v.pipe(v.string(), v.regex(/^(\d+[-+*/]\d+:[0-3]([#-[\]-~]{3}){1,5}( |$))*$/)),
  /** For each skill begun: its stars, then a method skill's last answers, as visits of one try. */
  skills: v.record(v.string(), v.pipe(v.string(), v.regex(/^[0-3]([#-[\]-~]{3})*$/))),
});

export type Recall = v.InferOutput<typeof recallSchema>;

export const NO_RECALL: Recall = { facts: '', skills: {} };

export interface FactEntry extends History {
  /** Its `factKey`. */
  key: string;
  question: Question;
}

export const byKey = (one: FactEntry, other: FactEntry): number => (one.key < other.key ? -1 : 1);

export interface SkillEntry {
  stars: number;
  answers: readonly Visit[];
}

/** A recall record, unpacked. */
export interface Memory {
  facts: ReadonlyMap<string, FactEntry>;
  skills: ReadonlyMap<string, SkillEntry>;
}

export const NOT_BEGUN: SkillEntry = { stars: 0, answers: [] };

/** The printable characters that JSON needs no escape for, from `#` to `~`. */
const DIGITS = String.fromCharCode(...Array.from({ length: 92 }, (_, place) => 35 + place)).replace(
  '\\',
  '',
);
const DIGIT_VALUES = Array.from({ length: 128 }, (_, code) =>
  DIGITS.indexOf(String.fromCharCode(code)),
);
const BASE = DIGITS.length;
const PLACES = [BASE * BASE, BASE, 1];
const KINDS = Object.keys(TRIES) as Tries[];
const LAST_DAY = Math.floor(BASE ** PLACES.length / KINDS.length) - 1;
const SIGNS: Record<Op, string> = { add: '+', sub: '-', mul: '*', div: '/' };

/** Days since 1970, up to the year 2157. */
export function dayNumber(day: Day): number {
  return Math.max(0, Math.min(LAST_DAY, daysBetween('1970-01-01', day)));
}

function packVisits(visits: readonly Visit[]): string {
  let text = '';
  for (const { day, tries } of visits) {
    const value = day * KINDS.length + KINDS.indexOf(tries);
    for (const place of PLACES) text += DIGITS[Math.floor(value / place) % BASE];
  }
  return text;
}

function unpackVisits(text: string, start: number, end: number): Visit[] {
  const visits = new Array<Visit>((end - start) / PLACES.length);
  for (let place = 0, at = start; at < end; place++) {
    let value = 0;
    for (const next = at + PLACES.length; at < next; at++) {
      value = value * BASE + DIGIT_VALUES[text.charCodeAt(at)]!;
    }
    visits[place] = { day: Math.floor(value / KINDS.length), tries: KINDS[value % KINDS.length]! };
  }
  return visits;
}

// Records and entries never change, so each is unpacked or packed once, however many screens read it.
const memories = new WeakMap<Recall, Memory>();
const entryTexts = new WeakMap<FactEntry, string>();

function packFact(entry: FactEntry): string {
  let text = entryTexts.get(entry);
  if (!text) {
    const { key, question, credit, visits } = entry;
    const name = key.replace(question.op, SIGNS[question.op]);
    text = `${name}:${credit}${packVisits(visits)}`;
    entryTexts.set(entry, text);
  }
  return text;
}

/** Entries are sorted, so that equal records are equal as text. */
export function pack(memory: Memory): Recall {
  const skills = [...memory.skills]
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([id, { stars, answers }]) => [id, `${stars}${packVisits(answers)}`]);
  const recall = {
    facts: [...memory.facts.values()].map(packFact).sort().join(' '),
    skills: Object.fromEntries(skills),
  };
  memories.set(recall, memory);
  return recall;
}

// A class's records name the same facts, and its reports unpack sixty of them at once.
const namedFacts = new Map<string, Pick<FactEntry, 'key' | 'question'>>();

function factNamed(name: string): Pick<FactEntry, 'key' | 'question'> {
  let fact = namedFacts.get(name);
  if (!fact) {
    const [a, sign, b] = name.split(/(\D)/);
    const op = OPS.find((each) => SIGNS[each] === sign)!;
    const question = toQuestion({ a: Number(a), op, b: Number(b) });
    namedFacts.set(name, (fact = { key: factKey(question), question }));
  }
  return fact;
}

export function unpack(recall: Recall): Memory {
  const cached = memories.get(recall);
  if (cached) return cached;

  const facts = new Map<string, FactEntry>();
  const packed = `${recall.facts} `;
  for (let start = 0; start < recall.facts.length;) {
    const colon = packed.indexOf(':', start);
    const end = packed.indexOf(' ', colon);
    const { key, question } = factNamed(packed.slice(start, colon));
    const visits = unpackVisits(packed, colon + 2, end);
    facts.set(key, { key, question, credit: Number(packed[colon + 1]), visits });
    start = end + 1;
  }
  const skills = new Map(
    Object.entries(recall.skills).map(([id, text]) => [
      id,
      { stars: Number(text.charAt(0)), answers: unpackVisits(text, 1, text.length) },
    ]),
  );
  const memory = { facts, skills };
  memories.set(recall, memory);
  return memory;
}
