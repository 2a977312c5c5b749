export { AddPupilsScreen } from './addPupils/AddPupilsScreen';
export { BoardScreen } from './BoardScreen';
export { ClassScreen } from './detail/ClassScreen';
export { TaskEditor } from './taskEditor/TaskEditor';
export { TeacherHome } from './home/TeacherHome';
export { DeleteClass } from './DeleteClass';
export { LettersScreen } from './paper/LettersScreen';
export { ClassReportsScreen, PaperReportScreen } from './paper/reportScreens';
