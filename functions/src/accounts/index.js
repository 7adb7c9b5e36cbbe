import { z } from 'zod';
import { newKeySchema } from '@faxwren/domain/apiKeys.js';
import { appLockSchema } from '@faxwren/domain/appLock.js';
import { emailSchema, typedPasswordSchema } from '@faxwren/domain/passwords.js';
import { idSchema } from '@faxwren/domain/sendingSchemas.js';
import { createApiKey, listApiKeys, revokeApiKey } from './apiKeys.js';
import { setAppLock, signOutEverywhere, syncCredentials } from './sessions.js';
import { beginSignIn, failSignIn } from './signInTickets.js';
import * as vault from './vault.js';

const ticket = z.object({ email: emailSchema, ticketId: idSchema });
const password = z.object({ password: typedPasswordSchema });
const newPassword = z.object({ newPassword: typedPasswordSchema });
const passwordChange = password.extend(newPassword.shape);
const recovery = newPassword.extend({ code: z.string().max(64) });

export default {
  calls: {
    beginSignIn: { input: ticket, access: 'public', run: beginSignIn },
    failSignIn: { input: ticket, access: 'public', run: failSignIn },
    syncCredentials: {
      run: async (ctx, caller) => ({ epoch: await syncCredentials(ctx, caller) }),
    },
    signOutEverywhere: { run: signOutEverywhere },
    setAppLock: { input: appLockSchema, run: setAppLock },

    describeVault: { run: vault.describeVault },
    setVaultPassword: { input: newPassword, run: vault.setVaultPassword },
    unlockVault: { input: password, access: 'session', run: vault.unlockVault },
    recoverVault: { input: recovery, access: 'session', run: vault.recoverVault },
    confirmVault: { input: password, run: vault.confirmVault },
    changeVaultPassword: { input: passwordChange, run: vault.changeVaultPassword },
    removeVaultPassword: { input: password, run: vault.removeVaultPassword },
    renewRecoveryCodes: { input: password, run: vault.renewRecoveryCodes },

    listApiKeys: { run: listApiKeys },
    createApiKey: { input: newKeySchema, access: 'confirmed', run: createApiKey },
    revokeApiKey: { input: z.object({ keyId: idSchema }), run: revokeApiKey },
  },
  accountData: ['sessionGates', 'apiKeys', 'vaults'],
};
