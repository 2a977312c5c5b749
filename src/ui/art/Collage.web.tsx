import type { ReactNode } from 'react';
import { heightAt, viewBoxOf } from './artwork';
import type { CollageProps } from './Collage';

function toImage({ pieces, width, height }: CollageProps): string {
  const kinds = [...new Set(pieces.map(({ artwork }) => artwork))];
  const symbols = kinds.map(
    (artwork, id) => `<symbol id="a${id}" viewBox="${viewBoxOf(artwork)}">${artwork.body}</symbol>`,
  );
  const uses = pieces.map(
    ({ artwork, left, top, width }) =>
      `<use href="#a${kinds.indexOf(artwork)}" x="${left}" y="${top}" width="${width}" height="${heightAt(width, artwork)}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${[...symbols, ...uses].join('')}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** One image, because a browser would paint a thousand shapes afresh each time they were uncovered. */
export function Collage({ pieces, width, height }: CollageProps): ReactNode {
  const image = toImage({ pieces, width, height });
  return <img alt="" draggable={false} src={image} style={{ width, height }} />;
}
