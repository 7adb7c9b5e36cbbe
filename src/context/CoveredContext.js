import { createContext } from 'react';

/** True while a lock covers the app. Dialogs and sheets would float above it, so they hide. */
export const CoveredContext = createContext(false);
