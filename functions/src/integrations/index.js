import { z } from 'zod';
import {
  destinationSchema,
  pickerSchema,
  ruleSchema,
  webhookFormSchema,
} from '@faxwren/domain/integrations/rules.js';
import { OAUTH_TOOL_IDS, TOOL_IDS, TOOLS } from '@faxwren/domain/integrations/tools.js';
import { idSchema as id } from '@faxwren/domain/sendingSchemas.js';
import { availableTools, connectByUrl, finishConnection, startConnection } from './connecting.js';
import {
  disconnect,
  queueIdleRenewals,
  renewIdleGrant,
  revokeAll,
  stateBaa,
} from './connections.js';
import { alertAboutTool } from './alerts.js';
import { abandonPush, deliverPush } from './delivery/index.js';
import { createLog, listChoices, listColumns } from './destinations.js';
import { notices, pushFax, replayFailed, replayPush, sendTest } from './pushes.js';
import { onTriaged, resumePushes } from './resuming.js';
import { deleteRule, pauseRule, saveRule } from './rules.js';

const call = (run, shape = {}) => ({ input: z.object(shape), run });
// Like an API key, a connection is a new way out for faxes.
const confirmedCall = (run, shape) => ({ ...call(run, shape), access: 'confirmed' });

const urlTool = z.enum(TOOL_IDS.filter((tool) => TOOLS[tool].byUrl));
const oauthTool = z.enum(OAUTH_TOOL_IDS);
const region = z.enum(Object.values(TOOLS).flatMap(({ regions = [] }) => regions));
const token = z.string().min(1).max(4000);
const destination = destinationSchema.default({});

export default {
  calls: {
    listAvailableTools: call(availableTools),
    startConnection: confirmedCall(startConnection, {
      tool: oauthTool,
      region: region.nullish(),
      connectionId: id.nullish(),
    }),
    finishConnection: call(finishConnection, { code: token, state: token, browserKey: token }),
    connectByUrl: confirmedCall(connectByUrl, {
      ...webhookFormSchema.shape,
      tool: urlTool,
      connectionId: id.nullish(),
    }),
    disconnectTool: call(disconnect, { connectionId: id }),
    stateToolBaa: call(stateBaa, { connectionId: id, held: z.boolean() }),

    listToolChoices: call(listChoices, { connectionId: id, picker: pickerSchema, destination }),
    listToolColumns: call(listColumns, { connectionId: id, destination }),
    createToolLog: call(createLog, { connectionId: id }),

    savePushRule: call(saveRule, { ruleId: id.nullish(), requestId: id, rule: ruleSchema }),
    pausePushRule: call(pauseRule, { ruleId: id, paused: z.boolean() }),
    deletePushRule: call(deleteRule, { ruleId: id }),

    sendTestPush: call(sendTest, { ruleId: id, requestId: id }),
    pushFax: call(pushFax, { ruleId: id, faxId: id, requestId: id }),
    replayPush: call(replayPush, { pushId: id }),
    replayFailedPushes: call(replayFailed),
  },
  jobs: {
    deliverPush: { run: deliverPush, giveUp: abandonPush },
    resumePushes: { run: resumePushes },
    renewIdleGrant: { run: renewIdleGrant },
    alertAboutTool: { run: alertAboutTool },
  },
  notices,
  onTriaged,
  everyDay: queueIdleRenewals,
  faxData: ['pushes'],
  accountData: ['connections', 'toolGrants', 'oauthStates', 'pushRules', 'pushes'],
  sealedFields: [{ collection: 'toolGrants', field: 'sealed' }],
  eraseAccount: revokeAll,
};
