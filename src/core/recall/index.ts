export { factCount, factState, knownCount, trickyFacts } from './facts';
export { foldPlay, foldRecall } from './fold';
export * from './growth';
export * from './help';
export { isQuick, type FactState } from './history';
export { NO_RECALL, recallSchema, type Recall } from './record';
export {
  currentSkill,
  friendsOf,
  isPassed,
  keepStars,
  lastAnswers,
  METHOD_ANSWERS,
  MOST_STARS,
  openOutfits,
  pathFrom,
  skillStars,
  STARS_TO_PASS,
  toNextStar,
  totalStars,
} from './stars';
