import { MAX_FAX_MEGABYTES, MAX_FAX_PAGES } from '@faxwren/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Icon, Text } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { selectArriving, selectSources, selectTotals } from '../../../features/Draft';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatBytes } from '../../../utils/format';
import { ArrivingRow, SourceRow } from './SourceRow';

export function AttachedList() {
  const { t } = useTranslation('send');
  const { watchDrops } = usePorts();
  const isWide = useIsWide();
  const sources = useSelector(selectSources);
  const arriving = useSelector(selectArriving);
  const { pageCount, byteCount } = useSelector(selectTotals);

  if (sources.length + arriving.length === 0) {
    return (
      <View className="items-center gap-1 rounded-2xl border border-dashed border-outline px-4 py-6">
        <Icon name="documents-outline" size={28} tone="muted" />
        <Text variant="strong" level={2} className="text-center">
          {t(isWide && watchDrops ? 'sources.emptyTitleDrop' : 'sources.emptyTitle')}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('sources.emptyMessage', { pages: MAX_FAX_PAGES, megabytes: MAX_FAX_MEGABYTES })}
        </Text>
      </View>
    );
  }
  return (
    <View className="mt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" level={2}>
          {t('sources.attached')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('sources.total', {
            pages: pageCount,
            maxPages: MAX_FAX_PAGES,
            size: formatBytes(byteCount),
            maxMegabytes: MAX_FAX_MEGABYTES,
          })}
        </Text>
      </View>
      <Card divided className="-mx-4">
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
        {arriving.map(({ id, name }) => (
          <ArrivingRow key={id} name={name} />
        ))}
      </Card>
    </View>
  );
}
