export { PupilHome } from './PupilHome';
export type { HomeTab } from './TabRow';
