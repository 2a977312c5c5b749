import { partText, questionParts, type Question } from '../arithmetic';
import { EMBLEM_PICTURE, trailPicture } from '../paper/art';
import { escapeText, page, paperDocument, type PaperOptions } from '../paper/document';
import { shownOperation, topicOf } from '../topic';
import { bookletLabel, bookletMark } from './naming';
import { dealSheets, KEY_PAGE_COUNT, SHEET_COUNT, type Booklet, type Sheet } from './sheets';
import { BOOKLET_STYLES } from './styles';
import { MOST_BOOKLET_TITLE, readBookletTitle } from './title';

const ANSWER_BOX = '<i></i>';
const DIGIT_WIDE_SPACE = '\u2007';

/** What all the pages of one booklet share. */
interface Layout {
  heading: string;
  /** `blank` is the markup in the answer's place. */
  write: (question: Question, blank: string) => string;
}

/**
 * The whole booklet as one document with no script or link, for the printer and for the preview.
 * Throws a RangeError for a bad title, topic or seed.
 */
export function bookletHtml(booklet: Booklet, options: PaperOptions = {}): string {
  const reading = readBookletTitle(booklet.title);
  if (!reading.ok) throw new RangeError(`The title must be 1 to ${MOST_BOOKLET_TITLE} characters.`);
  const title = escapeText(reading.value);
  const sheets = dealSheets(booklet);

  const topic = topicOf(booklet);
  const about = `${bookletLabel(booklet)} · ${bookletMark(booklet)}`;
  const layout = {
    heading: `${EMBLEM_PICTURE}<div><h1 dir="auto">${title}</h1> <p>${about}</p></div>`,
    write: questionWriter(sheets),
  };
  // The youngest pupils have the shortest questions, and get the largest figures.
  const figureSize = topic.level <= 2 ? 0.78 : 0.66;
  const pages = [
    ...sheets.map((sheet) => worksheetPage(layout, sheet)),
    ...(booklet.withAnswers ? keyPages(layout, sheets) : []),
  ];

  const sizes = `body { --title: ${titleSize(reading.value)}rem; --figures: ${figureSize}rem }`;
  return paperDocument(
    { title: reading.value, styles: sizes + BOOKLET_STYLES, emblem: shownOperation(topic), pages },
    options,
  );
}

function worksheetPage({ heading, write }: Layout, { number, questions }: Sheet): string {
  const items = questions.map(
    (question, index) => `<li><small>${index + 1}</small> ${write(question, ANSWER_BOX)}</li>`,
  );
  return page(
    `Sheet ${number} of ${SHEET_COUNT}`,
    `<header>${heading} <p class="score">Score <b>/ ${questions.length}</b></p></header>
<p class="blanks"><span>Name</span> <span>Date</span></p>
<ol class="questions">${items.join('\n')}</ol>`,
    trailPicture(number, SHEET_COUNT),
  );
}

function keyPages(layout: Layout, sheets: Sheet[]): string[] {
  const each = SHEET_COUNT / KEY_PAGE_COUNT;
  return Array.from({ length: KEY_PAGE_COUNT }, (_, index) => {
    const keys = sheets
      .slice(index * each, (index + 1) * each)
      .map((sheet) => sheetKey(layout, sheet));
    return page(
      `Answer key ${index + 1} of ${KEY_PAGE_COUNT}`,
      `<header>${layout.heading} <p class="tag">Answers</p></header>
<div class="keys">${keys.join('\n')}</div>`,
    );
  });
}

function sheetKey({ write }: Layout, { number, questions }: Sheet): string {
  const items = questions.map(
    (question, index) =>
      `<li><small>${index + 1})</small> ${write(question, `<b>${question.expected}</b>`)}</li>`,
  );
  return `<div><h2>Sheet ${number}</h2> <ol>${items.join('\n')}</ol></div>`;
}

/**
 * Pads each operand to the booklet's longest, so that the signs line up. Plain text in place of
 * a box per figure keeps the preview quick to lay out.
 */
function questionWriter(sheets: Sheet[]): Layout['write'] {
  const written = sheets.flatMap((sheet) => sheet.questions.map(questionParts));
  const widths = written[0]!.map((_, place) =>
    Math.max(...written.map((parts) => partText(parts[place]!).length)),
  );
  return (question, blank) =>
    questionParts(question)
      .map((part, place) =>
        part === 'blank' ? blank : partText(part).padStart(widths[place]!, DIGIT_WIDE_SPACE),
      )
      .join(' ');
}

/** Smaller for a longer title, so that even the widest letters take three lines at most. */
function titleSize(title: string): number {
  const { length } = [...title];
  return length <= 26 ? 0.8 : length <= 40 ? 0.6 : 0.5;
}
