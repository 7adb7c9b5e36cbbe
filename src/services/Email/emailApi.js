import { api } from '../api';
import { callable, portCall } from '../endpoints';

export const {
  useEmailToFaxQuery,
  useSendEmailCodeMutation,
  useConfirmEmailCodeMutation,
  useRemoveEmailAddressMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // Its argument is whether the account's email is verified: asking again then registers it.
    emailToFax: build.query(portCall(({ backend }) => backend.call('getEmailToFax'))),
    sendEmailCode: build.mutation(callable('sendEmailCode')),
    confirmEmailCode: build.mutation(callable('confirmEmailCode')),
    removeEmailAddress: build.mutation(callable('removeEmailAddress')),
  }),
});
