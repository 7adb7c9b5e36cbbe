import { t } from 'i18next';
import { TabFrame } from '../../components';

const Outbox = () => <TabFrame title={t('sections.Outbox')} />;

export default [
  {
    name: 'Outbox',
    component: Outbox,
    path: 'outbox',
    title: 'sections.Outbox',
    section: 'Outbox',
  },
];
