import { AppError } from '../utils/errors';

async function refuse() {
  throw new AppError('purchases_unavailable');
}

/** The Billing port of a build with no store plugged in. */
export const noBilling = { getProducts: refuse, purchase: refuse, restore: refuse };
