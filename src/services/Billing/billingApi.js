import { productById } from '@faxwren/domain/pricing.js';
import { AppError, withTimeout } from '../../utils/errors';
import { api } from '../api';
import { callable, liveList, portCall } from '../endpoints';

const UNANSWERED = ['network', 'timeout', 'unexpected'];

/** Our products that the store sells, with its `price` text. A subscription's next one `renews`. */
async function listProducts({ billing }) {
  const offered = await withTimeout(billing.getProducts());
  return offered
    .filter(({ productId }) => productById(productId))
    .map(({ productId, price, renews }) => ({ ...productById(productId), price, renews }));
}

async function purchase({ billing, backend }, productId) {
  const receipt = await billing.purchase(productId);
  return backend.call('verifyPurchase', receipt).catch((error) => {
    // The store has charged by now, so "try again" would make the user pay twice.
    throw UNANSWERED.includes(error.code) ? new AppError('purchase_unconfirmed') : error;
  });
}

/** One refused receipt doesn't keep the others from being restored. */
async function restorePurchases({ billing, backend }) {
  const receipts = await billing.restore();
  const results = await Promise.allSettled(
    receipts.map((receipt) => backend.call('verifyPurchase', receipt)),
  );
  const restored = results.filter(({ value }) => value?.granted).length;
  const refused = results.find(({ status }) => status === 'rejected');
  if (refused && restored === 0) throw refused.reason;
  return { restored };
}

export const {
  useProductsQuery,
  usePurchaseMutation,
  useRestorePurchasesMutation,
  useLedgerQuery,
  useHeldNumbersQuery,
  useSearchNumbersMutation,
  useOrderNumberMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Products'] }).injectEndpoints({
  endpoints: (build) => ({
    products: build.query({ ...portCall(listProducts), providesTags: ['Products'] }),
    purchase: build.mutation({ ...portCall(purchase), invalidatesTags: ['Products'] }),
    restorePurchases: build.mutation(portCall(restorePurchases)),
    ledger: build.query(
      liveList(({ limit }, uid) => ({
        collection: 'ledger',
        where: [['userId', '==', uid]],
        orderBy: [['at', 'desc']],
        limit,
      })),
    ),
    heldNumbers: build.query(
      liveList((_, uid) => ({ collection: 'faxNumbers', where: [['userId', '==', uid]] })),
    ),
    searchNumbers: build.mutation(callable('searchNumbers')),
    orderNumber: build.mutation(callable('orderNumber')),
  }),
});
