import { userRef } from '../../functions/src/core/refs.js';
import { createDevAccount } from '../accounts.js';
import { deliverDemoFaxes } from '../demo/index.js';

const PASSWORD = 'faxwren-demo-login';

const DEMO_ACCOUNTS = [
  { email: 'free@faxwren.test', senderName: 'Dana Whitlock', creditsCents: 500 },
  {
    email: 'paid@faxwren.test',
    senderName: 'Okafor & Lindqvist LLP',
    plan: 'paid',
    creditsCents: 1000,
    number: '+14155550120',
  },
  {
    email: 'hipaa@faxwren.test',
    senderName: 'Alder Street Clinic',
    plan: 'hipaa',
    creditsCents: 2500,
    number: '+16175550130',
  },
];

export async function seedDemoAccounts({ ctx, standIns, demoAccounts }) {
  for (const { senderName, ...options } of DEMO_ACCOUNTS) {
    const account = await createDevAccount(ctx, standIns, {
      ...options,
      password: PASSWORD,
      withApiKey: false,
    });
    await userRef(ctx, account.uid).update({ senderName });
    demoAccounts.push({ ...account, plan: options.plan });
  }
}

export async function fillDemoInboxes(world) {
  for (const account of world.demoAccounts) await deliverDemoFaxes(world, account);
}
