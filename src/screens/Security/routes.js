import { ChangePassword, ChangeVaultPassword } from './ChangePassword';
import { Security } from './Security';
import { VaultSetup } from './VaultSetup';

export default [
  { name: 'Security', component: Security, path: 'account/security', title: 'security:title' },
  {
    name: 'VaultSetup',
    component: VaultSetup,
    path: 'account/security/vault',
    title: 'security:vault.name',
  },
  {
    name: 'ChangeVaultPassword',
    component: ChangeVaultPassword,
    path: 'account/security/vault/change',
    title: 'security:vault.change',
  },
  {
    name: 'ChangePassword',
    component: ChangePassword,
    path: 'account/security/password',
    title: 'security:password.change',
  },
].map((route) => ({ ...route, section: 'Account' }));
