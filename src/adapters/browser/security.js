import { createApple } from './securityApple';
import { presence } from './securityPresence';

export const createSecurityPorts = ({ firebase }) => ({
  apple: createApple(firebase),
  /** The app lock is for phones. */
  deviceLock: null,
  presence,
  /** A page has no say in the picture that a browser keeps of it. */
  screenCover: { hold: () => () => {} },
});
