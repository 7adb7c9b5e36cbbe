import { createAccount } from '../accounts/create.js';

export async function beforeCreate(ctx, event) {
  await createAccount(ctx, { uid: event.data.uid, email: event.data.email });
}

export async function beforeSignIn() {}
