import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

export function connectFirebase(options, persistence) {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // A sign-in made here leaves the app's own session as it is.
    secondAuth: initializeAuth(initializeApp(options, 'second-sign-in'), {
      persistence: inMemoryPersistence,
    }),
    firestore: getFirestore(app),
  };
}
