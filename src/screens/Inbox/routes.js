import { InboundFax } from './InboundFax';
import { Inbox } from './Inbox';

export default [
  { name: 'Inbox', component: Inbox, path: 'inbox', title: 'inbox:title' },
  { name: 'InboundFax', component: InboundFax, path: 'inbox/:faxId', title: 'inbox:fax.title' },
].map((route) => ({ ...route, section: 'Inbox' }));
