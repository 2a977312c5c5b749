export { bookletHtml } from './html';
export * from './naming';
export { bookletPageCount, type Booklet } from './sheets';
export * from './tailoring';
export * from './title';
