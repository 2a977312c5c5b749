export { FirstHopScreen } from './FirstHopScreen';
export { FrogAtHome, FrogScene } from './FrogAtHome';
export { hopFrom } from './hopFrom';
export { PondScreen } from './PondScreen';
