/** SVG shapes and the box they are drawn in: the form that Iconify's pictures come in. */
export interface Artwork {
  body: string;
  width?: number;
  height?: number;
}

const PICTURE_BOX = 32;

export function heightAt(drawnWidth: number, artwork: Artwork): number {
  const { width = PICTURE_BOX, height = PICTURE_BOX } = artwork;
  return (drawnWidth * height) / width;
}

export function toSvg({ body, width = PICTURE_BOX, height = PICTURE_BOX }: Artwork): string {
  return `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** A line with round ends and corners. */
export function line(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const DARKEST_GREY = 140;
const LIGHTEST_GREY = 226;

function paleGrey(color: string): string {
  const sixDigits = color.length === 4 ? color.replace(/\w/g, '$&$&') : color;
  const channel = (at: number): number => parseInt(sixDigits.slice(at, at + 2), 16) / 255;
  const lightness = 0.3 * channel(1) + 0.59 * channel(3) + 0.11 * channel(5);
  const grey = Math.round(DARKEST_GREY + lightness * (LIGHTEST_GREY - DARKEST_GREY));
  return `#${grey.toString(16).repeat(3)}`;
}

/** The same picture in pale greys. Its colours are replaced, since SVG filters are slow on phones. */
export function faded(artwork: Artwork): Artwork {
  return { ...artwork, body: artwork.body.replace(/#(?:[0-9a-f]{3}){1,2}\b/gi, paleGrey) };
}
