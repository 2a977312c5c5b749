/**
 * Props for a view that is one of dozens, with nothing positioned inside it. By a rule in
 * public/index.html, a browser then makes no layer for each view within.
 */
export const LISTED = { dataSet: { listed: '' } };
