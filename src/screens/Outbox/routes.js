import { Outbox } from './Outbox';
import { SentPages } from './SentPages';
import { Transmission } from './Transmission';

export default [
  { name: 'Outbox', component: Outbox, path: 'outbox', title: 'outbox:title' },
  {
    name: 'Transmission',
    component: Transmission,
    path: 'outbox/:faxId',
    title: 'outbox:transmission',
  },
  {
    name: 'SentPages',
    component: SentPages,
    path: 'outbox/:faxId/pages',
    title: 'outbox:sentPages',
  },
].map((route) => ({ ...route, section: 'Outbox' }));
