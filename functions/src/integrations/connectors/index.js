import airtable from './airtable/index.js';
import asana from './asana/index.js';
import clio from './clio/index.js';
import googleChat from './googleChat/index.js';
import hubspot from './hubspot/index.js';
import notion from './notion/index.js';
import sheets from './sheets/index.js';
import slack from './slack/index.js';
import teams from './teams/index.js';

/** By the ids in domain/integrations/tools.js. docs/integrations.md describes a connector's parts. */
export const CONNECTORS = {
  hubspot,
  clio,
  asana,
  notion,
  airtable,
  sheets,
  slack,
  teams,
  googleChat,
};
