import { launch } from '@/app';
import { askGoogle, closesSignInWindow } from '@/services/googleSignIn';

const project = {
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};
const clientIds = {
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
};
const backend = { firebase: { project }, askGoogle: () => askGoogle(clientIds) };

if (!closesSignInWindow()) launch(project.projectId && project.apiKey ? backend : null);
