/** URLs of TrueType files. The phones' printers load only data URLs. */
export interface PaperFonts {
  /** Fredoka 600 */
  display: string;
  /** Nunito 700 */
  bold: string;
  /** Nunito 800 */
  heavy: string;
}

// Every length is in rem. That is a centimetre on paper, and on a screen whatever fits the width.

/*
 * expo-print gives a page no margins on either phone, and only Android is sure to take them from
 * @page, so each page brings its own. WebKit prints a fifteenth larger than Chromium, and Safari keeps
 * margins of its own whatever @page says. Allowing 3/4 inch above and below, Letter then holds
 * 22.6 cm. A page fits in that, and grows where it has room.
 */
const PAPER = `
@page { size: portrait; margin: 0 }
@media print {
  html { font-size: 1cm }
  .page { width: 17.6rem; height: 22.5rem; margin: 0 auto; padding-top: 1.5rem; break-inside: avoid }
  .page { height: clamp(22.5rem, 100vh - 1.5rem, 28.2rem) }
  .page + .page { break-before: page }
}`;

// Pages out of view are not laid out or painted until they are scrolled to.
const PREVIEW = `
@media screen {
  html { font-size: calc(100vw / 22.6); background: #FBF3E6 }
  body { padding: .1rem 0 }
  .page { width: 21rem; height: 29.7rem; margin: .7rem auto; padding: 1.5rem 1.7rem }
  .page { background: #fff; border-radius: .2rem; box-shadow: 0 .1rem .5rem #4A341C2E }
  .page + .page { content-visibility: auto }
}`;

const PAGE = `
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none }
body { text-rendering: geometricPrecision; color: #000; font: 700 .42rem/1.3 Nunito, sans-serif }
.definitions { position: absolute; width: 0; height: 0 }
.page { display: flex; flex-direction: column }
header, footer, li, .brand { display: flex; align-items: center }
header { gap: .45rem }
header div { flex: 1; min-width: 0 }
header div p { color: #444 }
.emblem { flex: none; width: 1.7rem; height: 1.7rem }
h1 { max-height: 5.3em; padding-top: .1em; overflow: hidden; overflow-wrap: anywhere; text-align: left }
h1 { font-size: var(--title); font-weight: 800 }
footer { justify-content: space-between; padding-top: .3rem; border-top: .03rem solid #000 }
footer p { flex: 1; text-align: right }
.brand { gap: .22rem; font: 600 .54rem Fredoka, sans-serif }
.brand + p { flex: 4 }
.frog { width: 1.1rem; height: 1.05rem }
.trail { width: 7.8rem; height: .5rem }
ol { display: grid; grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr); list-style: none }
li { white-space: nowrap; font-kerning: none; font-variant-numeric: tabular-nums }
small { flex: none; text-align: center }`;

export const PAPER_STYLES = [PAGE, PAPER, PREVIEW].join('\n');

function fontFace(family: string, weight: number, url: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url}) }`;
}

/** Goes before the pages, or they would be laid out a second time. */
export function fontStyles({ display, bold, heavy }: PaperFonts): string {
  return [
    fontFace('Fredoka', 600, display),
    fontFace('Nunito', 700, bold),
    fontFace('Nunito', 800, heavy),
  ].join('\n');
}
