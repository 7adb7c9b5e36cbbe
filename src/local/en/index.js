import account from './account.json';
import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import compliance from './compliance.json';
import developer from './developer.json';
import email from './email.json';
import inbox from './inbox.json';
import integrations from './integrations.json';
import outbox from './outbox.json';
import scanner from './scanner.json';
import security from './security.json';
import send from './send.json';

export default {
  account,
  auth,
  billing,
  common,
  compliance,
  developer,
  email,
  inbox,
  integrations,
  outbox,
  scanner,
  security,
  send,
};
