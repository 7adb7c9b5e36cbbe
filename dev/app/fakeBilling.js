import { PRODUCTS } from '@faxwren/domain/pricing.js';
import { AppError } from '../../src/utils/errors';
import { formatMoney } from '../../src/utils/format';

const REFUSALS = { cancel: 'purchase_canceled', fail: 'purchase_failed' };

/** The Billing port over the console's store, which can be told to fail or cancel a purchase. */
export function createFakeBilling(consoleUrl, auth) {
  async function askStore(action, fields) {
    const response = await fetch(`${consoleUrl}/store/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ buyer: auth.currentUser.uid, ...fields }),
    });
    const answer = await response.json();
    if (!response.ok) throw new AppError(REFUSALS[answer.outcome] ?? REFUSALS.fail);
    return answer;
  }

  return {
    async getProducts() {
      const renewal = await askStore('renewal');
      return PRODUCTS.map(({ id, priceCents }) => ({
        productId: id,
        price: formatMoney(priceCents),
        renews: id === renewal.productId,
      }));
    },
    purchase: (productId) => askStore('purchase', { productId }),
    restore: () => askStore('restore'),
  };
}
