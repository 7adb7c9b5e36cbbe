import { BillingHistory } from './BillingHistory';
import { BuyCredits } from './BuyCredits';
import { NumberOrder } from './NumberOrder';
import { Plans } from './Plans';

export default [
  {
    name: 'BuyCredits',
    component: BuyCredits,
    path: 'account/credits',
    title: 'billing:credits.title',
  },
  { name: 'Plans', component: Plans, path: 'account/plans', title: 'billing:plans.title' },
  {
    name: 'BillingHistory',
    component: BillingHistory,
    path: 'account/history',
    title: 'billing:ledger.title',
  },
  {
    name: 'NumberOrder',
    component: NumberOrder,
    path: 'account/number',
    title: 'billing:number.title',
  },
].map((route) => ({ ...route, section: 'Account' }));
