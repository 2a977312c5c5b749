import { OPS, SIGNS, type Op } from '../arithmetic';
import { factState, type FactState, type Recall } from '../recall';
import { factChart } from '../skills';

// The fact map in greys, so that it survives a photocopier.

const CELL = 20;
const SQUARE = 'm5 1h10q4 0 4 4v10q0 4-4 4h-10q-4 0-4-4v-10q0-4 4-4z';
const LOOKS: Record<FactState, { fill: string; edge: string; mark: string; ink: string }> = {
  known: { fill: '#ccc', edge: '#ccc', mark: 'm6 10.5l3 3l5.5-6.5', ink: '#000' },
  growing: { fill: '#fff', edge: '#555', mark: 'm9 10a1 1 0 1 0 2 0a1 1 0 1 0-2 0', ink: '#000' },
  tricky: { fill: '#000', edge: '#000', mark: 'm10 5.3v5.4m0 3.9v.1', ink: '#fff' },
  new: { fill: '#fff', edge: '#ccc', mark: '', ink: 'none' },
};

function square(state: FactState): string {
  const { fill, edge, mark, ink } = LOOKS[state];
  return `<path d="${SQUARE}" fill="${fill}" stroke="${edge}" stroke-width=".7"/>
<path d="${mark}" fill="none" stroke="${ink}" stroke-width="2.1" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function statePicture(state: FactState): string {
  return `<svg viewBox="0 0 ${CELL} ${CELL}" aria-hidden="true">${square(state)}</svg>`;
}

function edges(op: Op): string {
  const { numbers } = factChart(op);
  const byAnswer = op === 'sub' || op === 'div';
  const label = (column: number, row: number, text: string | number): string =>
    `<text x="${(column + 0.5) * CELL}" y="${(row + 0.7) * CELL}">${text}</text>`;
  const labels = [
    label(-0.15, 0, byAnswer ? '=' : SIGNS[op]),
    ...numbers.map((number, place) => label(place + 1, 0, number)),
    ...numbers.map((number, place) =>
      label(-0.15, place + 1, `${byAnswer ? SIGNS[op] : ''}${number}`),
    ),
  ];
  return `<g id="${op}" font-size="10" text-anchor="middle">${labels.join('')}</g>`;
}

/** Goes once into a document that has grids, since a class's reports have 26,000 squares. */
export function gridDefinitions(): string {
  const markers = Object.keys(LOOKS).map(
    (state) =>
      `<marker id="${state}" markerWidth="${CELL}" markerHeight="${CELL}">${square(state as FactState)}</marker>`,
  );
  return [...markers, ...OPS.map(edges)].join('');
}

export function factGrid(recall: Recall, op: Op): string {
  const { rows } = factChart(op);
  const corners: Record<FactState, string[]> = { known: [], growing: [], tricky: [], new: [] };
  rows.forEach(({ facts }, row) =>
    facts.forEach((fact, column) =>
      corners[factState(recall, fact)].push(`${(column + 1) * CELL},${(row + 1) * CELL}`),
    ),
  );
  // An unseen line leaves its marker at every point but its ends.
  const drawn = Object.entries(corners).map(
    ([state, list]) =>
      `<polyline points="0,0 ${list.join(' ')} 0,0" fill="none" marker-mid="url(#${state})"/>`,
  );
  const side = (rows.length + 1) * CELL;
  return `<svg viewBox="-4 0 ${side + 4} ${side}" preserveAspectRatio="xMinYMin" aria-hidden="true"><use href="#${op}"/>${drawn.join('')}</svg>`;
}
