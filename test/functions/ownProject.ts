import { randomUUID } from 'node:crypto';
import '../support/emulators';

// The Functions emulator watches only the app's project. In one of its own, a test file runs the
// triggers and schedules itself, at any time that it likes, and disturbs no other suite.
process.env.FIREBASE_CONFIG = JSON.stringify({
  projectId: `demo-server-${randomUUID().slice(0, 8)}`,
});
