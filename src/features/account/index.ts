export { GrownUpsOnly } from './grownUps/GrownUpsOnly';
export { handToChildren, lockGrownUps, signInWithGoogle } from './grownUps/lock';
export { Irreversible } from './Irreversible';
export { failureText, useAction, type Action } from './useAction';
export { AdultBar, type AdultHomeProps } from './AdultBar';
export { Waiting } from './Waiting';
export { DeleteClass } from './DeleteClass';
