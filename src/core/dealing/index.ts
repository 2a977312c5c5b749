export { dealQuestions } from './deal';
export { tablesFor } from './levels';
