export { dealQuestions, MOST_ANSWERS } from './deal';
export { tablesFor } from '../skills/levels';
