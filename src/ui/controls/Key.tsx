export { ButtonBody as Key } from './ButtonBody';
