import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

export function connectFirebase(options, persistence) {
  const app = initializeApp(options);
  return { app, auth: initializeAuth(app, { persistence }), firestore: getFirestore(app) };
}
