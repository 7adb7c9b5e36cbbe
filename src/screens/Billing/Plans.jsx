import { isPaidPlan, PLANS } from '@faxwren/domain/pricing.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceGroup,
  Hero,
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

function CurrentPlan({ account: { plan, includedPagesLeft, subscription } }) {
  const { t } = useTranslation('billing');
  const terms = isPaidPlan(plan)
    ? joinDetails(
        t('plans.pagesLeft', { count: includedPagesLeft }),
        subscription && t('plans.paidUntil', { date: formatDate(subscription.expiresAt) }),
      )
    : t('plans.freeTerms', { rate: formatMoney(PLANS.free.pageCents) });
  return (
    <Hero>
      <Text variant="caption" tone="onBrand">
        {t('plans.current')}
      </Text>
      <Text variant="title" tone="onBrand" level={2}>
        {t(`planNames.${plan}`)}
      </Text>
      <Text variant="small" tone="onBrand">
        {terms}
      </Text>
    </Hero>
  );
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

export function Plans({ navigation }) {
  const { t } = useTranslation('billing');
  const accountQuery = useAccountQuery();
  const products = useProductsQuery();
  const [purchase, { error, isLoading, reset }] = usePurchaseMutation();
  const [picked, setPicked] = useState(null);
  const [nextPlan, setNextPlan] = useState(null);

  const currentPlan = accountQuery.data?.plan;
  const offers = products.data?.filter(({ kind }) => kind === 'plan') ?? [];
  const chosen = picked ?? offers.find(({ plan }) => plan === currentPlan) ?? offers[0];
  const canBuy = currentPlan && chosen && chosen.plan !== (nextPlan ?? currentPlan);

  async function subscribe() {
    // The store starts a dearer plan at once, and any other at the next renewal.
    const isUpgrade = PLANS[chosen.plan].monthlyCents > PLANS[currentPlan].monthlyCents;
    if ((await purchase(chosen.id)).error) return;
    if (isUpgrade) toast.success(t('plans.joined', { plan: t(`planNames.${chosen.plan}`) }));
    setNextPlan(isUpgrade || chosen.plan === currentPlan ? null : chosen.plan);
  }

  const needsNumber = currentPlan && isPaidPlan(currentPlan) && !accountQuery.data.number;
  const footer = (canBuy || needsNumber || nextPlan) && (
    <>
      <PurchaseProblem error={error} />
      {nextPlan && (
        <Notice
          tone="success"
          message={t('plans.startsAtRenewal', { plan: t(`planNames.${nextPlan}`) })}
        />
      )}
      {canBuy && (
        <Button
          label={t(isPaidPlan(currentPlan) ? 'plans.switch' : 'plans.subscribe', {
            price: chosen.price,
          })}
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
                        onPress={() => setPicked(offer)}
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
