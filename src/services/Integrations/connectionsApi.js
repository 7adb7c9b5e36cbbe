import { t } from 'i18next';
import { AppError } from '../../utils/errors';
import { api } from '../api';
import { callable, liveList, portCall } from '../endpoints';

const consentKey = (state) => `consent:${state}`;

/** Leaves for the vendor's consent page. The key kept here ties its answer to this browser. */
async function startConnection({ backend, privateStorage, links }, input) {
  const { url, state, browserKey } = await backend.call('startConnection', input);
  await privateStorage.setItem(consentKey(state), browserKey);
  links.leaveFor(url);
}

async function finishConnection({ backend, privateStorage }, { code, state }) {
  const browserKey = await privateStorage.getItem(consentKey(state));
  await privateStorage.removeItem(consentKey(state));
  if (!browserKey) throw new AppError('consent_expired', t('integrations:callback.expired'));
  if (!code) throw new AppError('consent_denied', t('integrations:callback.denied'));
  return backend.call('finishConnection', { code, state, browserKey });
}

// People change these in the tool while they write a rule, so none is kept.
const uncached = (name) => ({ ...callable(name), keepUnusedDataFor: 0 });

export const {
  useToolConnectionsQuery,
  useAvailableToolsQuery,
  useStartConnectionMutation,
  useFinishConnectionQuery,
  useConnectByUrlMutation,
  useDisconnectToolMutation,
  useStateToolBaaMutation,
  useToolChoicesQuery,
  useToolColumnsQuery,
  useCreateToolLogMutation,
} = api.enhanceEndpoints({ addTagTypes: ['ToolChoices'] }).injectEndpoints({
  endpoints: (build) => ({
    toolConnections: build.query(
      liveList((_, uid) => ({
        collection: 'connections',
        where: [['userId', '==', uid]],
        orderBy: [['createdAt', 'asc']],
      })),
    ),
    availableTools: build.query(callable('listAvailableTools')),
    startConnection: build.mutation(portCall(startConnection)),
    // A query, so that the single-use code is spent once however often the screen renders.
    finishConnection: build.query(portCall(finishConnection)),
    connectByUrl: build.mutation(callable('connectByUrl')),
    disconnectTool: build.mutation(callable('disconnectTool')),
    stateToolBaa: build.mutation(callable('stateToolBaa')),
    toolChoices: build.query({ ...uncached('listToolChoices'), providesTags: ['ToolChoices'] }),
    toolColumns: build.query(uncached('listToolColumns')),
    createToolLog: build.mutation({
      ...callable('createToolLog'),
      invalidatesTags: ['ToolChoices'],
    }),
  }),
});
