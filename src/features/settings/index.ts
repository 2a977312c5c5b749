export { GrownUpSettings } from './GrownUpSettings';
export { PrivacyScreen } from './PrivacyScreen';
export { SettingsScreen } from './SettingsScreen';
