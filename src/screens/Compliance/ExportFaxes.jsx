import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  InnerFrame,
  Notice,
  QueryState,
  SettingRow,
  Text,
  TextButton,
} from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import {
  useExportFaxesMutation,
  useFaxExportPlanQuery,
} from '../../services/Compliance/complianceApi';
import { formatBytes, formatDate, joinDetails } from '../../utils/format';

function PartRow({
  part: { first, last, faxCount, byteCount, oldestAt, newestAt },
  number,
  total,
}) {
  const { t } = useTranslation('compliance');
  const [download, { isLoading, isSuccess }] = useToastedMutation(useExportFaxesMutation());
  const title = total === 1 ? t('export.all') : t('export.part', { number, total });
  const size = joinDetails(t('export.faxes', { count: faxCount }), formatBytes(byteCount));
  const dates = [...new Set([oldestAt, newestAt].map(formatDate))].join(' – ');
  return (
    <SettingRow
      icon={isSuccess ? 'checkmark' : 'folder-outline'}
      tone={isSuccess ? 'success' : 'neutral'}
      title={title}
      subtitle={`${size}\n${dates}`}
      trailing={
        <TextButton
          label={t('export.download')}
          aria-label={t('export.downloadNamed', { title })}
          busy={isLoading}
          onPress={() => download({ first, last, number })}
        />
      }
    />
  );
}

export function ExportFaxes() {
  const { t } = useTranslation('compliance');
  return (
    <InnerFrame title={t('export.title')}>
      <QueryState query={useFaxExportPlanQuery()} rows={2}>
        {({ parts }) =>
          parts.length === 0 ? (
            <EmptyState
              icon="download-outline"
              title={t('export.emptyTitle')}
              message={t('export.emptyMessage')}
            />
          ) : (
            <>
              <Text variant="small" tone="muted">
                {t('export.intro')}
              </Text>
              <Card divided>
                {parts.map((part, index) => (
                  <PartRow key={part.first} part={part} number={index + 1} total={parts.length} />
                ))}
              </Card>
              <Notice icon="lock-open-outline" message={t('export.notEncrypted')} />
            </>
          )
        }
      </QueryState>
    </InnerFrame>
  );
}
