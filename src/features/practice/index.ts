export { GameScreen } from './game/GameScreen';
export { GameView } from './game/GameView';
export { useLoop } from './game/useLoop';
export { ResultsLayout } from './results/ResultsLayout';
export { ResultsScreen } from './results/ResultsScreen';
export { SavedGameNotice, useStart } from './savedGame';
export { SetupScreen } from './setup/SetupScreen';
export { startHop, startPractice, startReplay, startSkill, startTask } from './start';
