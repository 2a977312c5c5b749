export { AddChildScreen } from './AddChildScreen';
export { JoinChildScreen, type Joiner } from './JoinChildScreen';
export { ParentHome } from './ParentHome';
