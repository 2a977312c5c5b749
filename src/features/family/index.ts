export { AddChildScreen } from './AddChildScreen';
export { JoinChildScreen } from './JoinChildScreen';
export type { Joiner } from './joiner';
export { ParentHome } from './ParentHome';
