export { GrownUpSettings } from './GrownUpSettings';
export { SettingsScreen } from './SettingsScreen';
