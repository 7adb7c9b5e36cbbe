import account from '../screens/Account/routes';
import billing from '../screens/Billing/routes';
import compliance from '../screens/Compliance/routes';
import developer from '../screens/Developer/routes';
import email from '../screens/Email/routes';
import inbox from '../screens/Inbox/routes';
import integrations from '../screens/Integrations/routes';
import outbox from '../screens/Outbox/routes';
import scanner from '../screens/Scanner/routes';
import security from '../screens/Security/routes';
import send from '../screens/Send/routes';
import { isTab, TAB_NAMES } from './sections';

/** Each is `{ name, component, path, title, section, options }`; `title` is a translation key. */
const routes = [
  inbox,
  outbox,
  send,
  scanner,
  account,
  billing,
  security,
  developer,
  integrations,
  email,
  compliance,
].flat();

export const routeNamed = (name) => routes.find((route) => route.name === name);

export const tabRoutes = TAB_NAMES.map(routeNamed);

export const stackRoutes = routes.filter((route) => !isTab(route.name));
