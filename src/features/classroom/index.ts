export { AddPupilsScreen } from './addPupils/AddPupilsScreen';
export { BoardScreen } from './BoardScreen';
export { ClassScreen } from './detail/ClassScreen';
export { TaskEditor } from './taskEditor/TaskEditor';
export { TeacherHome } from './TeacherHome';
export { DeleteClass } from './DeleteClass';
