export { AddToDevice } from './AddToDevice';
export { AvatarGrid } from './AvatarGrid';
export { CodeField, NicknameField, nicknameProblemText } from './fields';
export { NewProfileScreen } from './NewProfileScreen';
export { PickerScreen } from './PickerScreen';
export { HomePlayerScreen, JoinScreen } from './pupilScreens';
export { DeleteProfile, RemoveProfileScreen } from './RemoveProfileScreen';
export { usePupilForm } from './usePupilForm';
export { WelcomeScreen } from './WelcomeScreen';
