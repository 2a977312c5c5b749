import { getDocumentProxy } from 'unpdf';

/**
 * Reads a PDF's pages: each one's size, its text in printing order, and a box round every run of
 * text, from the baseline up to the height of a capital. Lengths are points from the bottom left.
 */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const runs = items.filter((item) => item.str.trim() !== '').map(toRun);
    const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
    pages.push({ width, height, runs, text: text.replace(/\s+/g, ' ') });
  }
  await pdf.destroy();
  return pages;
}

function toRun({ str, transform, width, height }) {
  const [left, bottom] = transform.slice(4);
  return { text: str, left, bottom, right: left + width, top: bottom + height * 0.75 };
}

/** Pairs of texts that are printed over each other. Kerning tucks letters in by up to a point. */
export function overlapsOn({ runs }) {
  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.top, b.top) > Math.max(a.bottom, b.bottom);
  return runs.flatMap((run, index) =>
    runs.slice(index + 1).flatMap((other) => (cross(run, other) ? [[run.text, other.text]] : [])),
  );
}

/** Texts nearer than `margin` to an edge of the paper. */
export function nearTheEdgeOf({ width, height, runs }, margin) {
  return runs
    .filter((run) => Math.min(run.left, run.bottom, width - run.right, height - run.top) < margin)
    .map((run) => run.text);
}
