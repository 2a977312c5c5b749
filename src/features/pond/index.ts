export { FirstHopScreen } from './FirstHopScreen';
export { FrogAtHome } from './FrogAtHome';
export { hopFrom } from './hopFrom';
export { PondScreen } from './PondScreen';
