export { askGoogle } from './ask';

/** True in the pop-up window that a browser opens for Google. Phones have none. */
export function closesSignInWindow(): boolean {
  return false;
}
