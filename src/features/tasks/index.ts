export { aboutTask, dueText, StandingTag, standingText, type Standing } from './labels';
export { TasksTab } from './TasksTab';
export { usePupilTasks, type PupilTask } from './usePupilTasks';
