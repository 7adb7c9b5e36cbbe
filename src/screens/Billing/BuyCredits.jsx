import { PLANS } from '@faxwren/domain/pricing.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  FigureHero,
  InnerFrame,
  Notice,
  QueryState,
  Text,
  toast,
} from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';
import { useProductsQuery, usePurchaseMutation } from '../../services/Billing/billingApi';
import { formatMoney } from '../../utils/format';
import { PurchaseProblem, RestoreButton, StoreState } from './StoreParts';

/** `missingCents` in the route is what a waiting fax lacks. */
export function BuyCredits({ navigation, route }) {
  const { t } = useTranslation('billing');
  const missingCents = Number(route.params?.missingCents) || 0;
  const account = useAccountQuery();
  const products = useProductsQuery();
  const [purchase, { error, isLoading, reset }] = usePurchaseMutation();
  const [picked, setPicked] = useState(null);

  const packs = products.data?.filter(({ kind }) => kind === 'credits') ?? [];
  const chosen = picked ?? packs.find((pack) => pack.creditsCents >= missingCents) ?? packs.at(-1);

  async function buy() {
    if ((await purchase(chosen.id)).error) return;
    toast.success(t('credits.added'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <InnerFrame
      title={t('credits.title')}
      footer={
        chosen && (
          <>
            <PurchaseProblem error={error} />
            <Button
              label={t('credits.buy', { price: chosen.price })}
              busy={isLoading}
              onPress={buy}
            />
          </>
        )
      }
    >
      <QueryState query={account}>
        {({ plan, creditsCents }) => (
          <>
            <FigureHero
              label={t('credits.balance')}
              figure={formatMoney(creditsCents)}
              note={t('credits.rate', { rate: formatMoney(PLANS[plan].pageCents) })}
            />
            {missingCents > 0 && (
              <Notice
                tone="warning"
                message={t('credits.missing', { amount: formatMoney(missingCents) })}
              />
            )}
            <StoreState products={products}>
              {() => (
                <>
                  <ChoiceGroup label={t('credits.packs')}>
                    {packs.map((pack) => (
                      <ChoiceCard
                        key={pack.id}
                        title={t('credits.pack', { dollars: pack.creditsCents / 100 })}
                        subtitle={t('pages', {
                          count: Math.floor(pack.creditsCents / PLANS[plan].pageCents),
                        })}
                        trailing={<Text variant="heading">{pack.price}</Text>}
                        selected={pack.id === chosen.id}
                        onPress={() => setPicked(pack)}
                      />
                    ))}
                  </ChoiceGroup>
                  <RestoreButton onRestored={reset} />
                </>
              )}
            </StoreState>
          </>
        )}
      </QueryState>
    </InnerFrame>
  );
}
