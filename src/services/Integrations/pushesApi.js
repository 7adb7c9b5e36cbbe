import { api } from '../api';
import { callable, liveDoc, liveList } from '../endpoints';

const ownedWith = (uid, fields) =>
  Object.entries({ userId: uid, ...fields })
    .filter(([, value]) => value)
    .map(([field, value]) => [field, '==', value]);

export const {
  usePushRulesQuery,
  useSavePushRuleMutation,
  usePausePushRuleMutation,
  useDeletePushRuleMutation,
  usePushesQuery,
  usePushesOfFaxQuery,
  usePushQuery,
  useSendTestPushMutation,
  usePushFaxMutation,
  useReplayPushMutation,
  useReplayFailedPushesMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    pushRules: build.query(
      liveList((_, uid) => ({
        collection: 'pushRules',
        where: ownedWith(uid),
        orderBy: [['createdAt', 'asc']],
      })),
    ),
    savePushRule: build.mutation(callable('savePushRule')),
    pausePushRule: build.mutation(callable('pausePushRule')),
    deletePushRule: build.mutation(callable('deletePushRule')),

    pushes: build.query(
      liveList(({ status, limit }, uid) => ({
        collection: 'pushes',
        where: ownedWith(uid, { status }),
        orderBy: [['createdAt', 'desc']],
        limit,
      })),
    ),
    pushesOfFax: build.query(
      liveList((faxId, uid) => ({ collection: 'pushes', where: ownedWith(uid, { faxId }) })),
    ),
    push: build.query(liveDoc((pushId) => `pushes/${pushId}`)),
    sendTestPush: build.mutation(callable('sendTestPush')),
    pushFax: build.mutation(callable('pushFax')),
    replayPush: build.mutation(callable('replayPush')),
    replayFailedPushes: build.mutation(callable('replayFailedPushes')),
  }),
});
