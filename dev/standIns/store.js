import { randomUUID } from 'node:crypto';
import { productById } from '@faxwren/domain/pricing.js';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const ANY_BUYER = '*';

/**
 * An app store. As in the real ones, an upgrade starts at once, a downgrade waits for the
 * renewal, and a subscription renews by itself until it is canceled.
 */
export function createStoreStandIn({ clock }) {
  const transactions = new Map();
  const subscriptions = new Map();
  const scripted = new Map();
  const changes = [];
  let isReachable = true;

  function charge(buyer, productId, { subscriptionId = null, purchasedAt = clock.now() } = {}) {
    const expiresAt = subscriptionId && new Date(purchasedAt.getTime() + PERIOD_MS);
    const storeTxId = randomUUID();
    const transaction = {
      storeTxId,
      productId,
      subscriptionId,
      purchasedAt,
      expiresAt,
      refundedAt: null,
    };
    transactions.set(storeTxId, { buyer, transaction });
    return transaction;
  }

  function renewWhatIsDue() {
    for (const [buyer, subscription] of subscriptions) {
      while (subscription.renewsAs && subscription.current.expiresAt <= clock.now()) {
        const { subscriptionId, expiresAt } = subscription.current;
        subscription.current = charge(buyer, subscription.renewsAs, {
          subscriptionId,
          purchasedAt: expiresAt,
        });
        changes.push(subscription.current);
      }
    }
  }

  function subscribe(buyer, productId) {
    const held = subscriptions.get(buyer)?.current;
    const covers =
      held?.expiresAt > clock.now() &&
      !held.refundedAt &&
      productById(held.productId).priceCents >= productById(productId).priceCents;
    const subscriptionId = held?.subscriptionId ?? randomUUID();
    const current = covers ? held : charge(buyer, productId, { subscriptionId });
    subscriptions.set(buyer, { current, renewsAs: productId });
    return current;
  }

  function cancel({ buyer }) {
    renewWhatIsDue();
    if (subscriptions.has(buyer)) subscriptions.get(buyer).renewsAs = null;
  }

  function answer(read) {
    if (!isReachable) throw new Error('The store is unreachable');
    renewWhatIsDue();
    return structuredClone(read());
  }

  const receipt = ({ productId, storeTxId }) => ({ productId, storeTxId });

  return {
    port: {
      verify: async ({ storeTxId }) =>
        answer(() => transactions.get(storeTxId)?.transaction ?? null),
      changesSince: async (cursor) =>
        answer(() => ({ transactions: changes.slice(cursor ?? 0), cursor: changes.length })),
    },

    /** Gives a receipt, or `{ outcome }` when a failure or a cancel was scripted. */
    purchase({ buyer, productId }) {
      const scriptedFor = scripted.has(buyer) ? buyer : ANY_BUYER;
      const outcome = scripted.get(scriptedFor);
      scripted.delete(scriptedFor);
      if (outcome === 'fail' || outcome === 'cancel') return { outcome };
      renewWhatIsDue();
      const isPlan = productById(productId).kind === 'plan';
      return receipt(isPlan ? subscribe(buyer, productId) : charge(buyer, productId));
    },

    restore({ buyer }) {
      renewWhatIsDue();
      const current = subscriptions.get(buyer)?.current;
      return [...transactions.values()]
        .filter((sale) => sale.buyer === buyer)
        .map((sale) => sale.transaction)
        .filter((transaction) => !transaction.subscriptionId || transaction === current)
        .map(receipt);
    },

    /** The product that the buyer's subscription renews as, if it renews. */
    renewal: ({ buyer }) => ({ productId: subscriptions.get(buyer)?.renewsAs ?? null }),

    /** Sets how the next purchase ends: 'succeed', 'fail' or 'cancel'. */
    script({ buyer = ANY_BUYER, outcome }) {
      scripted.set(buyer, outcome);
    },

    cancel,

    refund({ storeTxId }) {
      const { buyer, transaction } = transactions.get(storeTxId);
      transaction.refundedAt = clock.now();
      changes.push(transaction);
      if (transaction === subscriptions.get(buyer)?.current) cancel({ buyer });
    },

    setReachable(value) {
      isReachable = value;
    },
  };
}
