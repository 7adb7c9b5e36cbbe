import { canSummarizeAgain } from '@faxwren/domain/triage.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DashedRule, IconBadge, Spinner, Text, TextButton } from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useSummarizeAgainMutation } from '../../services/Inbox/inboxApi';
import { formatDateTime, joinDetails } from '../../utils/format';
import { CategoryPicker } from './CategoryPicker';
import { lookOf, senderOf } from './faxLooks';
import { KeyFields } from './KeyFields';

function MissingSummary({ fax }) {
  const { t } = useTranslation('inbox');
  const [summarizeAgain, { isLoading }] = useToastedMutation(useSummarizeAgainMutation());
  return (
    <Card inset role="status" aria-live="polite" className="flex-row items-center gap-3">
      {fax.triageStatus === 'pending' && <Spinner aria-hidden />}
      <View className="flex-1">
        <Text variant="strong">{t(`triage.${fax.triageStatus}`)}</Text>
        {fax.pageCount > 0 && (
          <Text variant="caption" tone="muted">
            {t('triage.hint')}
          </Text>
        )}
      </View>
      {canSummarizeAgain(fax) && (
        <TextButton
          label={t('tryAgain')}
          busy={isLoading}
          onPress={() => summarizeAgain({ faxId: fax.id })}
        />
      )}
    </Card>
  );
}

export function FaxCard({ fax }) {
  const { t } = useTranslation('inbox');
  const sender = senderOf(fax);
  return (
    <Card role="group" aria-label={t('fax.card')} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge {...lookOf(fax)} size={48} />
        <View className="flex-1">
          <Text variant="heading" level={2} selectable>
            {sender.name}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {joinDetails(sender.number, t('pages', { count: fax.pageCount }))}
          </Text>
        </View>
      </View>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <CategoryPicker fax={fax} />
        <Text variant="caption" tone="muted">
          {formatDateTime(fax.createdAt)}
        </Text>
      </View>
      {fax.summary ? <Text selectable>{fax.summary}</Text> : <MissingSummary fax={fax} />}
      {fax.fields.length > 0 && (
        <>
          <DashedRule />
          <KeyFields fields={fax.fields} />
        </>
      )}
      {fax.summary && (
        <Text variant="caption" tone="muted">
          {t('fax.checkFields')}
        </Text>
      )}
    </Card>
  );
}
