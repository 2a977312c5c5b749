import { FROG_PICTURE } from './art';
import { escapeText, page, paperDocument, typed, type PaperOptions } from './document';

export interface Letters {
  title: string;
  className: string;
  /** Empty when the account has no name. */
  teacher: string;
  code: string;
  /** When the code stops working, written out. */
  expiry: string;
  nicknames: readonly string[];
}

const STYLES = `
body { --title: 1rem }
header .frog { flex: none; width: 2.3rem; height: 2.2rem }
h1, h2 { font-family: Fredoka, sans-serif; font-weight: 600 }
h2 { font-size: .54rem }
.page { overflow-wrap: anywhere }
.letter { display: flex; flex: 1; flex-direction: column; justify-content: space-evenly; gap: .2rem; margin: .2rem 0 }
.letter b { font-weight: 800 }
.ticket { display: flex; border: .05rem dashed #000; border-radius: .44rem; text-align: center }
.ticket p { display: flex; flex: 1; flex-direction: column; justify-content: center; min-width: 0; padding: .3rem .4rem; color: #444 }
.ticket p + p { flex: 1.5; border-left: .03rem solid #ccc }
.ticket b { color: #000; font-size: .9rem; line-height: 1.2 }
ol { grid-auto-flow: row; gap: .25rem; margin-top: .2rem }
li { gap: .35rem; white-space: normal }
small { width: .9rem; height: .9rem; border: .04rem solid #000; border-radius: 50%; font-size: .44rem; line-height: .84rem }
.privacy { color: #444; font-size: .35rem }`;

/** One page for each pupil, which tells their family how to link to them and play at home. */
export function lettersHtml(letters: Letters, options: PaperOptions = {}): string {
  const pages = letters.nicknames.map((nickname) => letterPage(nickname, letters));
  return paperDocument({ title: letters.title, styles: STYLES, emblem: 'mixed', pages }, options);
}

function letterPage(nickname: string, { className, teacher, code, expiry }: Letters): string {
  const name = typed(nickname);
  const steps = [
    'Open Tallyhop on your phone or tablet, and tap <b>“I’m a teacher/parent”</b>.',
    'Sign in with Google, choose <b>“I’m a parent”</b>, and pick a PIN.',
    'Tap <b>“Link with school”</b>, type the class code and the nickname above, and tap <b>“Ask the teacher to link us”</b>.',
    `Once I have approved it, tap <b>“Play here”</b> and hand over to ${name}.`,
  ];
  return page(
    `Letter for ${nickname}`,
    `<header>${FROG_PICTURE}<div><h1>Tallyhop at home</h1> <p>${typed(className)}</p></div></header>
<div class="letter">
<p>Dear family of ${name},</p>
<p>In class we practise number facts with an app called Tallyhop, and ${name} can play it at home too. The Daily hop is 20 questions, picked for your child, and takes a few minutes. A little on most days helps most.</p>
<div class="ticket"><p>Class code <b>${escapeText(code)}</b></p> <p>Nickname in class <b>${name}</b></p></div>
<div><h2>How to link to your child</h2>
<ol>${steps.map((step, place) => `<li><small>${place + 1}</small> <p>${step}</p></li>`).join('\n')}</ol></div>
<p>Please do this before <b>${escapeText(expiry)}</b>, when the code runs out. Games at home and at school then count together, and you can see what your child knows and how to help.</p>
<p>Thank you,<br>${typed(teacher || className)}</p>
<p class="privacy">Your child needs no email address or password. The code is for our class only, so please keep it to yourself.</p>
</div>`,
  );
}
