export { dealQuestions, MOST_ANSWERS } from './deal';
