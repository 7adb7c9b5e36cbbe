import { isPaidPlan, PLANS } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Hero, Text } from '../../components';
import { formatMoney } from '../../utils/format';

const PLAN_ICONS = { free: 'leaf', paid: 'ribbon', hipaa: 'shield-checkmark' };

function Figure({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant="caption" tone="onBrand">
        {label}
      </Text>
      <Text variant="title" tone="onBrand">
        {value}
      </Text>
    </View>
  );
}

export function BalanceHero({
  account: { plan, includedPagesLeft, creditsCents },
  onBuyCredits,
  onPlans,
}) {
  const { t } = useTranslation('account');
  const { includedPages, pageCents } = PLANS[plan];
  return (
    <Hero className="gap-3">
      <Chip
        label={t(`billing:planNames.${plan}`)}
        icon={PLAN_ICONS[plan]}
        tone="chrome"
        className="self-start"
      />
      <View className="flex-row flex-wrap gap-x-7 gap-y-2">
        {isPaidPlan(plan) && (
          <Figure
            label={t('balance.planPages')}
            value={t('balance.partOf', { part: includedPagesLeft, whole: includedPages })}
          />
        )}
        <Figure label={t('balance.credits')} value={formatMoney(creditsCents)} />
        {!isPaidPlan(plan) && <Figure label={t('balance.rate')} value={formatMoney(pageCents)} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('billing:credits.title')}
          variant="dark"
          size="small"
          onPress={onBuyCredits}
        />
        <Button label={t('billing:plans.title')} variant="light" size="small" onPress={onPlans} />
      </View>
    </Hero>
  );
}
