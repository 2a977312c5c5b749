import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './emulators';

const app = initializeApp({ projectId: PROJECT_ID }, 'tests');

/** These pass over the rules. Other suites share the data, so use fresh ids and never wipe it. */
export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);
