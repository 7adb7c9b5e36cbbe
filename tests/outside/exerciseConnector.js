import { rowCells, rowFieldsOf, suggestColumns } from '@faxwren/domain/integrations/columns.js';
import { pushContent } from '@faxwren/domain/integrations/content.js';
import { optInsOf } from '@faxwren/domain/integrations/rules.js';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { WEBHOOK_URLS } from '../../dev/tools/settings.js';
import { newId } from '../../functions/src/core/ids.js';
import { CONNECTORS } from '../../functions/src/integrations/connectors/index.js';
import { secretsIn } from '../../functions/src/integrations/grants.js';
import { markerOf } from '../../functions/src/integrations/newPush.js';
import * as oauth from '../../functions/src/integrations/oauth.js';
import { apiWith } from '../../functions/src/integrations/toolApi.js';
import { allowAt, HOSTILE, KNOWN_SENDER } from '../support/toolRig.js';

const appUrl = 'https://fax.example';

async function signIn(ctx, place) {
  const client = oauth.oauthClient(ctx, place);
  const verifier = newId().repeat(2);
  const { code } = await allowAt(oauth.consentUrl(ctx, client, { state: newId(), verifier }));
  const reply = await oauth.exchangeCode(ctx, client, { code, verifier });
  await CONNECTORS[place.tool].identify(apiWith(ctx, place, secretsIn(reply)), reply);
  return secretsIn(await oauth.refreshTokens(ctx, client, reply.refresh_token), secretsIn(reply));
}

async function writeRecord({ tool, api, at, include, ...choices }) {
  const connector = CONNECTORS[tool];
  const marker = markerOf({ id: newId() });
  const fax = { id: newId(), pageCount: 2, remoteNumber: KNOWN_SENDER };
  const content = pushContent({
    event: 'received',
    fax,
    triage: HOSTILE,
    include,
    at,
    appUrl,
    marker,
  });
  const columns = (await connector.columns?.(api, choices.destination)) ?? [];
  const mapping = suggestColumns(rowFieldsOf({ tool, include }), columns);
  const target = { ...choices, mapping, writtenAt: at };

  const { id } = await connector.write(api, target, {
    ...content,
    columns,
    cells: rowCells(mapping, columns, content),
  });
  await connector.find?.(api, target, marker);
  const pdf = { marker, name: `fax-${marker}.pdf`, bytes: Buffer.from('%PDF-1.4') };
  await connector.hasPdf?.(api, { ...target, recordId: id }, pdf);
  await connector.attach?.(api, { ...target, recordId: id }, pdf);
}

/** Has a connector make every kind of request that it can, with the most and the least content. */
export async function exerciseConnector({ http, clock, settings }, tool) {
  const ctx = { http, clock, settings: { ...settings, appUrl } };
  const connector = CONNECTORS[tool];
  const place = { tool, region: 'us', accountId: '1' };
  const secrets = TOOLS[tool].byUrl ? { url: WEBHOOK_URLS[tool] } : await signIn(ctx, place);
  const api = apiWith(ctx, place, secrets);

  const destination = {};
  for (const { key } of TOOLS[tool].pickers) {
    [destination[key]] = await connector.lists[key](api, destination);
  }
  await connector.createLog?.(api, { title: 'Fax log', headings: ['Time', 'Link'] });
  const [contact] = (await connector.findContacts?.(api, KNOWN_SENDER)) ?? [];

  for (const record of TOOLS[tool].records) {
    const common = { tool, api, record, destination, at: clock.now() };
    await writeRecord({ ...common, include: optInsOf(tool), contactId: contact?.id });
    await writeRecord({ ...common, include: [], contactId: record === 'note' ? contact.id : null });
  }
  await connector.revoke?.(api, secrets, oauth.oauthClient(ctx, place));
}
