import { isPaidPlan, PLANS } from '@faxwren/domain/pricing.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceGroup,
  FigureHero,
  InnerFrame,
  Notice,
  QueryState,
  Section,
  Text,
  TextButton,
  toast,
} from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';
import {
  useLedgerQuery,
  useProductsQuery,
  usePurchaseMutation,
} from '../../services/Billing/billingApi';
import { formatDate, formatMoney, joinDetails } from '../../utils/format';
import { LedgerRow } from './LedgerRow';
import { NumberReleaseNotice } from './NumberReleaseNotice';
import { PlanCard } from './PlanCard';
import { PurchaseProblem, RestoreButton, StoreState } from './StoreParts';

const RECENT_ROWS = 5;

// The store starts a dearer plan at once, and a cheaper one at the next renewal.
const isDearer = (plan, other) => PLANS[plan].monthlyCents > PLANS[other].monthlyCents;

function offerWord(currentPlan, plan) {
  if (plan === currentPlan) return 'stay';
  return isPaidPlan(currentPlan) ? 'switch' : 'subscribe';
}

function CurrentPlan({ account: { plan, includedPagesLeft, subscription } }) {
  const { t } = useTranslation('billing');
  const terms = isPaidPlan(plan)
    ? joinDetails(
        t('plans.pagesLeft', { count: includedPagesLeft }),
        subscription && t('plans.paidUntil', { date: formatDate(subscription.expiresAt) }),
      )
    : t('plans.freeTerms', { rate: formatMoney(PLANS.free.pageCents) });
  return <FigureHero label={t('plans.current')} figure={t(`planNames.${plan}`)} note={terms} />;
}

function RecentHistory({ onSeeAll }) {
  const { t } = useTranslation('billing');
  const ledger = useLedgerQuery({ limit: RECENT_ROWS });
  if (ledger.data?.length === 0) return null;
  return (
    <Section
      title={t('ledger.recent')}
      action={<TextButton label={t('ledger.seeAll')} onPress={onSeeAll} />}
    >
      <QueryState query={ledger} rows={2}>
        {(rows) => (
          <Card divided>
            {rows.map((row) => (
              <LedgerRow key={row.id} row={row} />
            ))}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}

/** `plan` in the route is the one to offer first. */
export function Plans({ navigation, route }) {
  const { t } = useTranslation('billing');
  const accountQuery = useAccountQuery();
  const products = useProductsQuery();
  const [purchase, { error, isLoading, reset }] = usePurchaseMutation();
  const [picked, setPicked] = useState(route.params?.plan);

  const currentPlan = accountQuery.data?.plan;
  const offers = products.data?.filter(({ kind }) => kind === 'plan') ?? [];
  const chosen = offers.find(({ plan }) => plan === (picked ?? currentPlan)) ?? offers[0];
  const nextPlan =
    currentPlan && offers.find(({ plan, renews }) => renews && isDearer(currentPlan, plan))?.plan;
  const canBuy = currentPlan && chosen && chosen.plan !== (nextPlan ?? currentPlan);

  async function subscribe() {
    const isUpgrade = isDearer(chosen.plan, currentPlan);
    if ((await purchase(chosen.id)).error) return;
    if (isUpgrade) toast.success(t('plans.joined', { plan: t(`planNames.${chosen.plan}`) }));
  }

  const needsNumber = currentPlan && isPaidPlan(currentPlan) && !accountQuery.data.number;
  const footer = (canBuy || needsNumber) && (
    <>
      <PurchaseProblem error={error} />
      {canBuy && (
        <Button
          label={t(`plans.${offerWord(currentPlan, chosen.plan)}`, { price: chosen.price })}
          busy={isLoading}
          onPress={subscribe}
        />
      )}
      {needsNumber && !canBuy && (
        <Button
          label={t('plans.chooseNumber')}
          iconAfter="arrow-forward"
          onPress={() => navigation.navigate('NumberOrder', undefined, { pop: true })}
        />
      )}
    </>
  );

  return (
    <InnerFrame title={t('plans.title')} footer={footer}>
      <QueryState query={accountQuery}>
        {(account) => (
          <>
            <CurrentPlan account={account} />
            {nextPlan && account.subscription && (
              <Notice
                message={t('plans.startsAtRenewal', {
                  plan: t(`planNames.${nextPlan}`),
                  date: formatDate(account.subscription.expiresAt),
                })}
              />
            )}
            <NumberReleaseNotice account={account} />
            <StoreState products={products}>
              {() => (
                <>
                  <ChoiceGroup label={t('plans.title')}>
                    {offers.map((offer) => (
                      <PlanCard
                        key={offer.id}
                        product={offer}
                        isCurrent={offer.plan === currentPlan}
                        selected={offer.id === chosen.id}
                        onPress={() => setPicked(offer.plan)}
                      />
                    ))}
                  </ChoiceGroup>
                  <Text variant="caption" tone="muted" className="-mb-2 px-2 text-center">
                    {t('plans.terms')}
                  </Text>
                  <RestoreButton onRestored={reset} />
                </>
              )}
            </StoreState>
            <RecentHistory onSeeAll={() => navigation.navigate('BillingHistory')} />
          </>
        )}
      </QueryState>
    </InnerFrame>
  );
}
