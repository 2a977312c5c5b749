export { findBooklet } from './ownBooklets';
export { PreviewScreen } from './PreviewScreen';
export { WorksheetsRow } from './WorksheetsRow';
export { WorksheetsScreen } from './WorksheetsScreen';
