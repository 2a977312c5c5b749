export { bookletHtml } from './html';
export { bookletPageCount, type Booklet } from './sheets';
export type { BookletFonts } from './styles';
export { bookletFileName, MOST_BOOKLET_TITLE, readBookletTitle } from './title';
