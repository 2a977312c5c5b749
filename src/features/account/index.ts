export { AdultBar, type AdultHomeProps } from './AdultBar';
export { GrownUpsOnly } from './grownUps/GrownUpsOnly';
