import { OPS, type Op, type Operation } from '../arithmetic';

// Line drawings, which photocopy well and use little ink. Each is defined once for all the pages.

const SIGN_STROKES: Record<Op, string> = {
  add: 'M-10 0h20M0-10v20',
  sub: 'M-10 0h20',
  mul: 'M-8-8 8 8M8-8-8 8',
  div: 'M-10 0h20M0-9.5a.7 .7 0 1 0 .01 0M0 8.1a.7 .7 0 1 0 .01 0',
};

const CORNERS: Record<Op, string> = { add: '-9 -9', sub: '9 -9', mul: '-9 9', div: '9 9' };

const FROG = `<g id="frog" fill="#fff" stroke="#000" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
<ellipse cx="24" cy="88" rx="14" ry="18" transform="rotate(-28 24 88)"/>
<ellipse cx="96" cy="88" rx="14" ry="18" transform="rotate(28 96 88)"/>
<rect x="5" y="100" width="34" height="10" rx="5"/><rect x="81" y="100" width="34" height="10" rx="5"/>
<ellipse cx="60" cy="84" rx="31" ry="25"/>
<path d="M51 85v13M57 85v13M63 85v13M69 85v13M47 96l26-9" stroke-width="2.2"/>
<rect x="33" y="102" width="19" height="9" rx="4.5"/><rect x="68" y="102" width="19" height="9" rx="4.5"/>
<path d="M19.8 33.4A19 19 0 1 1 53.8 19.3H66.2A19 19 0 1 1 100.2 33.4A47 30 0 1 1 19.8 33.4z"/>
<g stroke-width="2"><circle cx="35" cy="22" r="12"/><circle cx="85" cy="22" r="12"/></g>
<path d="M43 50q17 5 34 0q-2 18-17 18t-17-18z" fill="#000"/>
<g stroke="none"><circle cx="37" cy="23" r="7" fill="#000"/><circle cx="83" cy="23" r="7" fill="#000"/>
<circle cx="39.5" cy="20" r="2.4"/><circle cx="85.5" cy="20" r="2.4"/><path d="M51 63.5q9-8 18 0q-9 6-18 0z"/>
<g fill="#ccc"><ellipse cx="27" cy="54" rx="7" ry="5"/><ellipse cx="93" cy="54" rx="7" ry="5"/></g></g></g>`;

const PAD = `<path id="pad" d="M10 7 17.4 3.8A9 5.6 0 1 1 12.8 1.7z" stroke-width=".8" stroke-linejoin="round"/>`;

function signsOf(operation: Operation): string {
  if (operation !== 'mixed') return `<path d="${SIGN_STROKES[operation]}"/>`;
  return OPS.map(
    (op) => `<path d="${SIGN_STROKES[op]}" transform="translate(${CORNERS[op]}) scale(.52)"/>`,
  ).join('');
}

/** Goes once into the document, for the pictures below to refer to. */
export function artDefinitions(operation: Operation, others: string): string {
  const emblem = `<g id="emblem" fill="none" stroke="#000" stroke-width="4.6" stroke-linecap="round">
<rect x="-22" y="-22" width="44" height="44" rx="12" fill="#eee" stroke-width="1.4"/>${signsOf(operation)}</g>`;
  return `<svg class="definitions" aria-hidden="true"><defs>${FROG}${PAD}${emblem}${others}</defs></svg>`;
}

function picture(name: string, viewBox: string, content = `<use href="#${name}"/>`): string {
  return `<svg class="${name}" viewBox="${viewBox}" aria-hidden="true">${content}</svg>`;
}

export const FROG_PICTURE = picture('frog', '0 0 120 114');
export const EMBLEM_PICTURE = picture('emblem', '-23 -23 46 46');

/** A row of lily pads that shows how far through the booklet a sheet is. */
export function trailPicture(reached: number, length: number): string {
  const pads = Array.from({ length }, (_, index) => {
    const fill = index + 1 === reached ? '#000' : index < reached ? '#ccc' : '#fff';
    return `<use href="#pad" x="${index * 23}" fill="${fill}" stroke="#000"/>`;
  });
  return picture('trail', `0 0 ${length * 23 - 3} 14`, pads.join(''));
}
