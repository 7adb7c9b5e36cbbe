/** `retentionDays` lists a plan's choices, its default first. */
export const PLANS = {
  free: { monthlyCents: 0, includedPages: 0, pageCents: 25, retentionDays: [30] },
  paid: { monthlyCents: 1299, includedPages: 200, pageCents: 10, retentionDays: [365, 90, 30] },
  hipaa: {
    monthlyCents: 2999,
    includedPages: 500,
    pageCents: 7,
    retentionDays: [2557, 2192, 1096, 731, 365, 90, 30],
  },
};

const creditPack = (dollars) => ({
  id: `credits_${dollars}`,
  kind: 'credits',
  priceCents: dollars * 100,
  creditsCents: dollars * 100,
});

const subscription = (plan) => ({
  id: `plan_${plan}`,
  kind: 'plan',
  priceCents: PLANS[plan].monthlyCents,
  plan,
});

export const PRODUCTS = [...[5, 10, 25].map(creditPack), ...['paid', 'hipaa'].map(subscription)];

export const productById = (id) => PRODUCTS.find((product) => product.id === id);

export const isPaidPlan = (plan) => plan !== 'free';

/** What `pageCount` pages cost this account: its plan pages first, then its credits. */
export function quote({ plan, includedPagesLeft, creditsCents }, pageCount) {
  const { pageCents } = PLANS[plan];
  const planPages = Math.min(includedPagesLeft, pageCount);
  const creditPages = pageCount - planPages;
  const cents = creditPages * pageCents;
  // A store refund can leave credits below zero, which must not block pages the plan covers.
  const missingCents = cents === 0 ? 0 : Math.max(0, cents - creditsCents);
  return { planPages, creditPages, pageCents, cents, missingCents };
}
