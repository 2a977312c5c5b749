export { withBlankBacks, type PaperOptions } from './document';
export * from './fileName';
export * from './letter';
export * from './report';
export type { PaperFonts } from './styles';
