import { t } from 'i18next';
import { TabFrame } from '../../components';

const Account = () => <TabFrame title={t('sections.Account')} />;

export default [
  {
    name: 'Account',
    component: Account,
    path: 'account',
    title: 'sections.Account',
    section: 'Account',
  },
];
