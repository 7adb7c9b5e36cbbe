import { PLANS } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard, Icon, Text } from '../../components';
import { formatMoney, formatRetention } from '../../utils/format';

export function PlanCard({ product: { plan, price }, isCurrent, ...choice }) {
  const { t } = useTranslation('billing');
  const { includedPages, pageCents, retentionDays } = PLANS[plan];
  const features = [
    t('plans.features.pages', { pages: includedPages, rate: formatMoney(pageCents) }),
    t('plans.features.number'),
    t('plans.features.retention', { period: formatRetention(Math.max(...retentionDays)) }),
    ...(plan === 'hipaa' ? [t('plans.features.baa'), t('plans.features.audit')] : []),
  ];

  return (
    <ChoiceCard
      title={t(`planNames.${plan}`)}
      subtitle={isCurrent ? t('plans.yours') : t(`plans.audience.${plan}`)}
      trailing={
        <View className="items-end">
          <Text variant="heading">{price}</Text>
          <Text variant="caption" tone="muted">
            {t('plans.monthly')}
          </Text>
        </View>
      }
      {...choice}
    >
      <View className="gap-1.5">
        {features.map((feature) => (
          <View key={feature} className="flex-row gap-3.5 pl-1">
            <Icon name="checkmark" size={18} tone="link" />
            <Text variant="small" className="flex-1">
              {feature}
            </Text>
          </View>
        ))}
      </View>
    </ChoiceCard>
  );
}
