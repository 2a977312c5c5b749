import type { Operation } from '../arithmetic';
import { artDefinitions, FROG_PICTURE } from './art';
import { fontStyles, PAPER_STYLES, type PaperFonts } from './styles';

export interface PaperOptions {
  fonts?: PaperFonts;
}

interface Contents {
  title: string;
  styles: string;
  emblem: Operation;
  /** More SVG definitions for the pages to refer to. */
  art?: string;
  pages: string[];
}

/** A phone lays the preview out this wide and zooms out, as Android sets no text below 8 px. */
const PHONE_LAYOUT_WIDTH = 720;
const BETWEEN_PAGES = '\n<!-- next page -->\n';

/** One document with no script or link, for the printer and for the preview. */
export function paperDocument(
  { title, styles, emblem, art = '', pages }: Contents,
  { fonts }: PaperOptions,
): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PHONE_LAYOUT_WIDTH}">
<title>${escapeText(title)}</title>
<style>${fonts ? fontStyles(fonts) : ''}${PAPER_STYLES}\n${styles}</style>
</head>
<body>
${artDefinitions(emblem, art)}
<main>${pages.join(BETWEEN_PAGES)}</main>
</body>
</html>`;
}

/** `name` is plain text. The rest is markup. */
export function page(name: string, content: string, trail = ''): string {
  const label = escapeText(name);
  return `<section class="page" aria-label="${label}">${content}
<footer><p class="brand">${FROG_PICTURE}Tallyhop</p>${trail} <p>${label}</p></footer></section>`;
}

/** For a printer that uses both sides: each page gets a sheet of its own. */
export function withBlankBacks(html: string): string {
  return html.replaceAll(BETWEEN_PAGES, '<div class="page">&nbsp;</div>');
}

export function escapeText(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/"/g, '&quot;');
}

/** Typed text inside a sentence, whose order a right-to-left name must not disturb. */
export function typed(text: string): string {
  return `<bdi>${escapeText(text)}</bdi>`;
}
