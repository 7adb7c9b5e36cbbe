import { SendOrder } from './order/SendOrder';
import { SendRecipient } from './recipient/SendRecipient';
import { SendSources } from './sources/SendSources';

export default [
  { name: 'SendSources', component: SendSources, path: 'send', title: 'send:sources.title' },
  { name: 'SendOrder', component: SendOrder, path: 'send/order', title: 'send:order.title' },
  {
    name: 'SendRecipient',
    component: SendRecipient,
    path: 'send/recipient',
    title: 'send:recipient.title',
  },
].map((route) => ({ ...route, section: 'Send' }));
