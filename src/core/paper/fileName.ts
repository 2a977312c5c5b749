import { tidyText } from '../input';

/** File systems allow 255 bytes. The rest is left for ".pdf" and the " (2)" of a second copy. */
const MOST_NAME_BYTES = 240;
/** Anything but letters and the punctuation that means nothing in a path or a URL. */
const UNSAFE_IN_A_NAME = /[^\p{L}\p{M}\p{N}\u200C\u200D'’&(),.+−×÷_-]|\.{2,}/gu;

/** Leading with the app's name means that no title makes a hidden, empty or reserved name. */
export function paperFileName(title: string): string {
  const words = tidyText(tidyText(title).replace(UNSAFE_IN_A_NAME, ' '));
  let name = 'Tallyhop - ';
  for (const character of words) {
    if (storedBytes(name + character) > MOST_NAME_BYTES) break;
    name += character;
  }
  return `${name.replace(/[ .-]+$/, '')}.pdf`;
}

/** Apple's systems store accents and Hangul decomposed, which is the longer form. */
function storedBytes(name: string): number {
  return new TextEncoder().encode(name.normalize('NFD')).length;
}
