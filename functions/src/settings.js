import { z } from 'zod';
import { OAUTH_TOOL_IDS } from '@faxwren/domain/integrations/tools.js';

const text = z.string();
const address = (scheme) =>
  z
    .url({
      protocol: new RegExp(`^${scheme}$`),
      hostname: /./,
      error: `must start with ${scheme}://`,
    })
    .transform((url) => url.replace(/\/$/, ''));
const email = z.email('must be an email address');
const pem = (label) =>
  text.regex(new RegExp(`-----BEGIN [A-Z ]*${label}-----`), `must be a PEM ${label.toLowerCase()}`);

function json(schema) {
  return text
    .transform((value, context) => {
      try {
        return JSON.parse(value);
      } catch {
        context.addIssue('must be JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}

const peppers = z
  .object({ current: text, keys: z.record(text, z.base64().min(44, 'must be 32 bytes or more')) })
  .refine(({ current, keys }) => current in keys, 'must hold the key that "current" names');
const toolClients = z.partialRecord(
  z.enum(OAUTH_TOOL_IDS),
  z.object({ clientId: text, clientSecret: text }),
);
const modelServer = z.union(
  [z.strictObject({}), z.object({ url: address('https'), model: text, apiKey: text.optional() })],
  'must be {}, or have an https "url" and a "model"',
);

const setting = (schema, description) => ({ schema, description });
const optional = (schema, description) => ({ schema, description, isOptional: true });
const secret = (schema, description) => ({ schema, description, isSecret: true });

/** Every setting and secret of the deployed functions. No outside system has a default address. */
export const SETTINGS = {
  APP_URL: setting(address('https'), 'Where the dashboard is served'),
  API_URL: setting(address('https'), "The REST API's public address, ending in /v1"),
  SHARED_NUMBER: setting(
    text.regex(/^\+1\d{10}$/, 'must look like +12025550100'),
    'The number that free users send from',
  ),
  PRIVATE_CA: optional(pem('CERTIFICATE'), 'An authority to trust beside the public ones'),
  PEPPERS: secret(json(peppers), 'The keys mixed into Argon2id hashes, by version'),
  TOOL_CLIENTS: secret(json(toolClients), "The OAuth clients for users' tools, or {}"),
  MODEL_SERVER: secret(json(modelServer), 'A server for summaries, or {} for the built-in ones'),

  HYLAFAX_URL: setting(address('tls'), "The fax host's TLS proxy"),
  HYLAFAX_CA: setting(pem('CERTIFICATE'), "The authority that signed the fax host's certificate"),
  HYLAFAX_CLIENT_CERTIFICATE: setting(pem('CERTIFICATE'), 'Our certificate for the fax host'),
  HYLAFAX_CLIENT_KEY: secret(pem('PRIVATE KEY'), "That certificate's key"),
  HYLAFAX_USER: setting(text, 'The hfaxd user'),
  HYLAFAX_PASSWORD: secret(text, "That user's password, which is also their admin password"),
  CARRIER_NOTICE_SECRET: secret(
    text.min(32, 'must be 32 characters or more'),
    "Signs the fax host's notices",
  ),

  TRANSIT_URL: setting(address('https'), "The transit engine's mount, such as .../v1/transit"),
  TRANSIT_KEY: setting(text, "The master key's name"),
  TRANSIT_TOKEN: secret(text, 'A token that may encrypt and decrypt with it'),

  WEBDAV_URL: setting(address('https'), 'The collection that holds the encrypted faxes'),
  WEBDAV_USER: setting(text, 'The WebDAV user'),
  WEBDAV_PASSWORD: secret(text, "That user's password"),

  MAIL_FROM: setting(email, 'The address that our mail comes from'),
  SMTP_URL: setting(address('smtps'), 'The server for mail going out'),
  SMTP_USER: setting(text, 'The SMTP user'),
  SMTP_PASSWORD: secret(text, "That user's password"),
  EMAIL_TO_FAX_ADDRESS: setting(email, 'The address that users mail their faxes to'),
  IMAP_URL: setting(address('imaps'), "The server with that address's inbox"),
  IMAP_USER: setting(text, 'The IMAP user'),
  IMAP_PASSWORD: secret(text, "That user's password"),

  FCM_URL: setting(address('https'), "FCM's address for this project, ending in /v1/projects/<id>"),
  APNS_URL: setting(address('https'), "APNs' production or sandbox address"),
  APNS_TEAM_ID: setting(text, 'The Apple developer team'),
  APNS_KEY_ID: setting(text, "The APNs signing key's id"),
  APNS_TOPIC: setting(text, "The iOS app's bundle identifier"),
  APNS_PRIVATE_KEY: secret(pem('PRIVATE KEY'), 'The APNs signing key, as in its .p8 file'),
};

/** Names each setting that is missing or wrong. It never quotes a value. */
class SettingsError extends Error {
  constructor(problems) {
    super(['Faxwren is not configured:', ...problems].join('\n  '));
    this.name = 'SettingsError';
  }
}

const describeIssue = (name, { path, message }) => `${[name, ...path].join('.')}: ${message}`;

export function readSettings(environment) {
  const values = {};
  const problems = [];
  for (const [name, { schema, description, isOptional }] of Object.entries(SETTINGS)) {
    // A secret set from a file usually ends in a line break.
    const given = environment[name]?.trim();
    if (given) {
      const { data, error } = schema.safeParse(given);
      values[name] = data;
      if (error) problems.push(describeIssue(name, error.issues[0]));
    } else if (!isOptional) {
      problems.push(`${name} is missing. ${description}.`);
    }
  }
  if (problems.length > 0) throw new SettingsError(problems);
  return values;
}
