import { Account } from './Account';
import { Appearance } from './Appearance';
import { Notifications } from './Notifications';
import { SenderDetails } from './SenderDetails';

export default [
  { name: 'Account', component: Account, path: 'account', title: 'account:title' },
  {
    name: 'SenderDetails',
    component: SenderDetails,
    path: 'account/sender',
    title: 'account:sender.title',
  },
  {
    name: 'Notifications',
    component: Notifications,
    path: 'account/notifications',
    title: 'account:notifications.title',
  },
  {
    name: 'Appearance',
    component: Appearance,
    path: 'account/appearance',
    title: 'account:appearance.title',
  },
].map((route) => ({ ...route, section: 'Account' }));
