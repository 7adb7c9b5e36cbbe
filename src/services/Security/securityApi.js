import { api } from '../api';
import { callable } from '../endpoints';

const changesCodes = (name) => ({ ...callable(name), invalidatesTags: ['Vault'] });

export const {
  useChangeVaultPasswordMutation,
  useConfirmVaultMutation,
  useRecoverVaultMutation,
  useRemoveVaultPasswordMutation,
  useRenewRecoveryCodesMutation,
  useSetAppLockMutation,
  useSetVaultPasswordMutation,
  useUnlockVaultMutation,
  useVaultQuery,
} = api.enhanceEndpoints({ addTagTypes: ['Vault'] }).injectEndpoints({
  endpoints: (build) => ({
    vault: build.query({ ...callable('describeVault'), providesTags: ['Vault'] }),
    setVaultPassword: build.mutation(changesCodes('setVaultPassword')),
    renewRecoveryCodes: build.mutation(changesCodes('renewRecoveryCodes')),
    recoverVault: build.mutation(changesCodes('recoverVault')),
    unlockVault: build.mutation(callable('unlockVault')),
    confirmVault: build.mutation(callable('confirmVault')),
    changeVaultPassword: build.mutation(callable('changeVaultPassword')),
    removeVaultPassword: build.mutation(callable('removeVaultPassword')),
    setAppLock: build.mutation(callable('setAppLock')),
  }),
});
