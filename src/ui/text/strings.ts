import './pluralRules';
import { createInstance } from 'i18next';

interface Strings {
  [key: string]: string | Strings;
}

type Singular<Key extends string> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}`
  ? Stem
  : Key;
type PathIn<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? Singular<`${Key}`>
    : `${Key}.${PathIn<Tree[Key]>}`;
}[keyof Tree & (string | number)];

type Translate<Tree> = (key: PathIn<Tree>, values?: Record<string, string | number>) => string;

const i18n = createInstance();
// React draws strings as text, so escaping them here would show the escapes.
void i18n.init({ lng: 'en', resources: {}, interpolation: { escapeValue: false } });

/** Adds a feature's English text under its namespace, and returns a look-up with checked keys. */
export function addStrings<Tree extends Strings>(
  namespace: string,
  english: Tree,
): Translate<Tree> {
  i18n.addResourceBundle('en', namespace, english);
  // A list asks for the same words on every row, and i18next looks them up afresh each time.
  const plain: Record<string, string> = {};
  return (key: string, values) =>
    values
      ? i18n.t(key, { ns: namespace, ...values })
      : (plain[key] ??= i18n.t(key, { ns: namespace }));
}
