const MOST_CAUSES = 4;
const MOST_FRAMES = 4;
const LONGEST_MESSAGE = 200;
const GAP = '…';

// Engines and libraries repeat the data that they choked on in quotes, paths and addresses.
const QUOTED = /["“`{].*|(?:^|\W)['‘].*/;
const PATH_OR_ADDRESS = /\S*[/\\@].*/;
const FRAME = /[\w.-]+:\d+:\d+(?=\)?$)/gm;

function withoutNames(message: string, names: string[]): string {
  const words = new Set(names.flatMap((name) => name.toLowerCase().match(/\p{L}{2,}/gu) ?? []));
  return message
    .split('\n', 1)[0]!
    .slice(0, LONGEST_MESSAGE)
    .replace(QUOTED, GAP)
    .replace(PATH_OR_ADDRESS, GAP)
    .replace(/\p{L}+/gu, (word) => (words.has(word.toLowerCase()) ? GAP : word));
}

/** A line for an error and for each of its causes, then where in the code the first cause arose. */
export function describeError(error: unknown, names: string[], depth = 1): string {
  if (typeof error !== 'object' || error === null) return withoutNames(String(error), names);
  const { name, code, message, cause, stack } = error as Partial<Error> & { code?: unknown };
  const kind = [name, code].filter(Boolean).join(' ');
  const rest =
    cause && depth < MOST_CAUSES
      ? `caused by ${describeError(cause, names, depth + 1)}`
      : String(stack).match(FRAME)?.slice(0, MOST_FRAMES).join(' < ');
  return [`${kind}: ${withoutNames(String(message), names)}`, rest].filter(Boolean).join('\n');
}
