/** SVG shapes and the box they are drawn in: the form that Iconify's pictures come in. */
export interface Artwork {
  body: string;
  width?: number;
  height?: number;
  /** How much of the height rises above the place that the picture is given. */
  overhang?: number;
}

const PICTURE_BOX = 32;

export function heightAt(drawnWidth: number, artwork: Artwork): number {
  const { width = PICTURE_BOX, height = PICTURE_BOX } = artwork;
  return (drawnWidth * height) / width;
}

export function viewBoxOf({ width = PICTURE_BOX, height = PICTURE_BOX }: Artwork): string {
  return `0 0 ${width} ${height}`;
}

export function toSvg(artwork: Artwork): string {
  return `<svg viewBox="${viewBoxOf(artwork)}">${artwork.body}</svg>`;
}

/** A line with round ends and corners. */
export function line(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function moved(transform: string, part: string): string {
  return `<g transform="${transform}">${part}</g>`;
}

export function shape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function dot(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function sparkle(x: number, y: number, scale: number, color: string): string {
  const star = shape('M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6z', color);
  return moved(`translate(${x} ${y}) scale(${scale})`, star);
}

const HEX_COLOR = /#(?:[0-9a-f]{3}){1,2}\b/gi;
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
  return { ...artwork, body: artwork.body.replace(HEX_COLOR, paleGrey) };
}

/** The same picture as a shadow of one colour. */
export function silhouette(artwork: Artwork, color: string): Artwork {
  return { ...artwork, body: artwork.body.replace(HEX_COLOR, color) };
}
