import { PLANS } from '@faxwren/domain/pricing.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  Chip,
  InnerFrame,
  Notice,
  QueryState,
  Text,
  useConfirm,
} from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useAccountQuery } from '../../services/Account/accountApi';
import {
  useExtendRetentionMutation,
  usePreviewRetentionMutation,
  useShortenRetentionMutation,
} from '../../services/Compliance/complianceApi';
import { formatDateTime, formatRetention } from '../../utils/format';

function useChangeRetention() {
  const { t } = useTranslation('compliance');
  const confirm = useConfirm();
  const [preview, previewing] = useToastedMutation(usePreviewRetentionMutation());
  const [extend, extending] = useToastedMutation(
    useExtendRetentionMutation(),
    t('retention.saved'),
  );
  const [shorten, shortening] = useToastedMutation(
    useShortenRetentionMutation(),
    t('retention.saved'),
  );

  async function askToShorten(days) {
    const { data } = await preview({ days });
    if (!data) return;
    const values = {
      period: formatRetention(days),
      count: data.going,
      when: formatDateTime(data.purgeRunsAt),
    };
    const question = {
      title: t('retention.shortenTitle', values),
      message: t(data.going > 0 ? 'retention.going' : 'retention.noneGoing', values),
      confirmLabel: t('retention.shorten'),
    };
    if (await confirm({ ...question, destructive: true })) await shorten({ days });
  }

  return {
    change: (from, days) => (days > from ? extend({ days }) : askToShorten(days)),
    isBusy: [previewing, extending, shortening].some(({ isLoading }) => isLoading),
  };
}

export function Retention({ navigation }) {
  const { t } = useTranslation('compliance');
  const query = useAccountQuery();
  const { change, isBusy } = useChangeRetention();
  const [picked, setPicked] = useState(null);
  const { plan, retentionDays } = query.data ?? {};
  const choices = plan ? [...PLANS[plan].retentionDays].sort((a, b) => b - a) : [];
  const days = picked ?? retentionDays;
  const openPlans = () =>
    navigation.navigate('Plans', { plan: plan === 'free' ? 'paid' : 'hipaa' });

  return (
    <InnerFrame
      title={t('retention.title')}
      footer={
        choices.length > 1 && (
          <Button
            label={t('save')}
            busy={isBusy}
            disabled={days === retentionDays}
            onPress={() => change(retentionDays, days)}
          />
        )
      }
    >
      <Text variant="small" tone="muted">
        {t('retention.intro')}
      </Text>
      <QueryState query={query}>
        {() => (
          <>
            <ChoiceGroup label={t('retention.keepFor')}>
              {choices.map((choice) => (
                <ChoiceCard
                  key={choice}
                  title={formatRetention(choice)}
                  trailing={
                    choice === retentionDays && (
                      <Chip tone="chrome" label={t('retention.current')} />
                    )
                  }
                  selected={choice === days}
                  onPress={() => setPicked(choice)}
                />
              ))}
            </ChoiceGroup>
            {plan !== 'hipaa' && (
              <Notice
                message={t(`retention.longer.${plan}`)}
                action={{ label: t('seePlans'), onPress: openPlans }}
              />
            )}
          </>
        )}
      </QueryState>
    </InnerFrame>
  );
}
