import accounts from './accounts/index.js';
import api from './api/index.js';
import audit from './audit/index.js';
import baa from './baa/index.js';
import billing from './billing/index.js';
import email from './email/index.js';
import faxes from './faxes/index.js';
import integrations from './integrations/index.js';
import leaving from './leaving/index.js';
import notifications from './notifications/index.js';
import numbers from './numbers/index.js';
import receiving from './receiving/index.js';
import retention from './retention/index.js';
import sending from './sending/index.js';
import triage from './triage/index.js';
import webhooks from './webhooks/index.js';

/** Each area declares its calls, file routes, jobs and schedules; see docs/architecture.md. */
export const areas = [
  accounts,
  api,
  audit,
  baa,
  billing,
  email,
  faxes,
  integrations,
  leaving,
  notifications,
  numbers,
  receiving,
  retention,
  sending,
  triage,
  webhooks,
];
