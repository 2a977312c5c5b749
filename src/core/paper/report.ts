import { equationText, OPS, type Op } from '../arithmetic';
import type { Day } from '../days';
import { accuracyPercent, accuracyTrend, type Summary } from '../progress';
import { currentSkill, factCount, knownCount, totalStars, trickyFacts } from '../recall';
import { SKILLS, type SkillId } from '../skills';
import { OPERATION_NAMES } from '../topic';
import { EMBLEM_PICTURE } from './art';
import { escapeText, page, paperDocument, typed, type PaperOptions } from './document';
import { factGrid, gridDefinitions, statePicture } from './factGrid';

interface ReportedPupil {
  nickname: string;
  startSkill: SkillId | null;
  summary: Summary;
  /** The sentence that the report on screen gives. */
  help: string;
}

export interface Reports {
  title: string;
  className?: string;
  today: Day;
  /** Today, written out. */
  date: string;
  pupils: readonly ReportedPupil[];
}

const MOST_TRICKY = 8;

const LEGEND = [
  ['known', 'Known', 'quick on two days'],
  ['growing', 'Growing', 'right, not yet by heart'],
  ['tricky', 'Tricky', 'missed, not yet fixed'],
  ['new', 'New', 'not asked yet'],
] as const;

const STYLES = `
body { --title: .8rem }
.page { justify-content: space-between }
h2 { font: 600 .46rem/1.3 Fredoka, sans-serif }
header div p { overflow-wrap: anywhere }
.figures, .notes { display: flex; gap: .3rem; margin-top: .35rem }
.figures p, .notes div { flex: 1; min-width: 0; padding: .2rem .35rem; border: .03rem solid #555; border-radius: .32rem }
.figures p { color: #444; font-size: .32rem }
.figures b { display: block; color: #000; font-size: .72rem; font-weight: 800; line-height: 1.2 }
.notes { font-size: .37rem; overflow-wrap: anywhere }
.notes div + div { flex: 2 }
.facts { display: flex; flex: 1; max-height: 15.4rem; gap: .4rem; margin: .45rem 0 .3rem }
.maps { display: grid; flex: 1; grid-template: repeat(2, minmax(0, 1fr)) / 1fr 1fr; gap: .25rem .4rem }
.map { display: flex; flex-direction: column }
.map div { position: relative; flex: 1 }
.map svg { position: absolute; width: 100%; height: 100% }
.map p, .side span, .notes span { color: #444; font-size: .3rem }
.side { flex: none; width: 4.2rem; padding-left: .4rem; border-left: .03rem solid #ccc; font-size: .37rem }
.side ul { margin: .1rem 0 .4rem }
.side li { gap: .2rem; min-height: .56rem }
.side span { display: block; margin-bottom: .1rem }
.side svg { flex: none; width: .55rem; height: .55rem }`;

/** One page for each pupil. Throws a RangeError for a partial summary, which would print wrong figures. */
export function reportsHtml(reports: Reports, options: PaperOptions = {}): string {
  if (reports.pupils.some(({ summary }) => summary.partial)) {
    throw new RangeError('The summary must be whole.');
  }
  const pages = reports.pupils.map((pupil) => reportPage(pupil, reports));
  return paperDocument(
    { title: reports.title, styles: STYLES, emblem: 'mixed', art: gridDefinitions(), pages },
    options,
  );
}

function reportPage(pupil: ReportedPupil, { className, today, date }: Reports): string {
  const { nickname, summary, startSkill, help } = pupil;
  const about = ['Maths report', escapeText(date), ...(className ? [typed(className)] : [])];
  const skill = currentSkill(summary.recall, startSkill);
  const legend = LEGEND.map(
    ([state, word, meaning]) =>
      `<li>${statePicture(state)}<p>${word} <span>${meaning}</span></p></li>`,
  );
  return page(
    `Report for ${nickname}`,
    `<header>${EMBLEM_PICTURE}<div><h1>${typed(nickname)}</h1> <p>${about.join(' · ')}</p></div></header>
<div class="figures">${figures(summary, today)}</div>
<div class="notes">
<div><h2>Learning now</h2> <p>${skill.name}</p> <span>Skill ${SKILLS.indexOf(skill) + 1} of ${SKILLS.length}</span></div>
<div><h2>How to help at home</h2> <p>${escapeText(help)}</p></div>
</div>
<div class="facts"><div class="maps">${OPS.map((op) => factMap(summary, op)).join('\n')}</div>
<div class="side"><h2>Each square</h2> <ul>${legend.join('')}</ul>
<h2>Tricky facts</h2> <ul>${trickyList(summary)}</ul></div></div>`,
  );
}

const counted = (count: number, thing: string): string =>
  `${count} ${thing}${count === 1 ? '' : 's'}`;

function figures(summary: Summary, today: Day): string {
  const { recall, totalCorrect, totalAnswered, rank } = summary;
  const days = accuracyTrend(summary, today).filter(({ tally }) => tally).length;
  return [
    [knownCount(recall), `of ${factCount()} facts known`],
    totalAnswered > 0
      ? [`${accuracyPercent(totalCorrect, totalAnswered)}%`, `right, of ${totalAnswered} asked`]
      : ['–', 'no answers yet'],
    [counted(days, 'day'), 'in the last two weeks'],
    [rank, `with ${counted(totalStars(recall), 'star')}`],
  ]
    .map(([figure, words]) => `<p><b>${figure}</b> ${words}</p>`)
    .join('\n');
}

function factMap({ recall, perOp }: Summary, op: Op): string {
  const { correct, answered } = perOp[op];
  const right = answered > 0 ? ` · ${accuracyPercent(correct, answered)}% right` : '';
  return `<div class="map"><h2>${OPERATION_NAMES[op]}</h2> <p>${knownCount(recall, op)} of ${factCount(op)} known${right}</p>
<div>${factGrid(recall, op)}</div></div>`;
}

function trickyList({ recall }: Summary): string {
  const tricky = trickyFacts(recall);
  const lines = tricky.slice(0, MOST_TRICKY).map((fact) => equationText(fact, fact.expected));
  if (tricky.length > MOST_TRICKY) lines.push(`and ${tricky.length - MOST_TRICKY} more`);
  return (lines.length > 0 ? lines : ['None just now']).map((line) => `<li>${line}</li>`).join('');
}
