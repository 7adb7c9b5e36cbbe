import { ROW_FIELDS, rowFieldsOf } from '@faxwren/domain/integrations/columns.js';
import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { OPT_INS } from '@faxwren/domain/integrations/rules.js';
import { TOOLS, writesRows } from '@faxwren/domain/integrations/tools.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { ownConnection } from './refs.js';
import { askTool } from './toolApi.js';

const MAX_LABEL_LENGTH = 200;
const LOG_TITLE = 'Faxwren fax log';

const labelled = ({ id, label }) => ({ id, label: cutText(label || 'Untitled', MAX_LABEL_LENGTH) });

function demand(isSo) {
  if (!isSo)
    throw new Refusal('invalid_request', "That doesn't apply to this tool or destination.");
}

export async function listChoices(ctx, caller, { connectionId, picker, destination }) {
  const connection = await ownConnection(ctx, caller, connectionId);
  const declared = TOOLS[connection.tool].pickers.find(({ key }) => key === picker);
  demand(declared && (!declared.after || destination[declared.after]));
  const choices = await askTool(ctx, connection, ({ lists }, api) =>
    lists[picker](api, destination),
  );
  return { choices: choices.map(labelled).sort((a, b) => a.label.localeCompare(b.label, 'en')) };
}

export async function listColumns(ctx, caller, { connectionId, destination }) {
  const connection = await ownConnection(ctx, caller, connectionId);
  demand(
    writesRows(connection.tool) &&
      TOOLS[connection.tool].pickers.every(({ key }) => destination[key]),
  );
  const columns = await askTool(ctx, connection, (connector, api) =>
    connector.columns(api, destination),
  );
  return { columns: columns.map((column) => ({ ...labelled(column), type: column.type })) };
}

/** Makes a new table with a column for everything that a rule can write. */
export async function createLog(ctx, caller, { connectionId }) {
  const connection = await ownConnection(ctx, caller, connectionId);
  demand(TOOLS[connection.tool].createsLog);
  const headings = rowFieldsOf({ tool: connection.tool, include: OPT_INS }).map(
    (field) => ROW_FIELDS[field].heading,
  );
  const destination = await askTool(ctx, connection, (connector, api) =>
    connector.createLog(api, { title: LOG_TITLE, headings }),
  );
  await audit(ctx, caller, 'connection.log_created', { subjectId: connectionId });
  return { destination };
}
