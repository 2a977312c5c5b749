export { findBooklet, makeTailoredBooklet } from './ownBooklets';
export { PaperScreen } from './PaperScreen';
export { PreviewScreen } from './PreviewScreen';
export { WorksheetsRow } from './WorksheetsRow';
export { WorksheetsScreen } from './WorksheetsScreen';
