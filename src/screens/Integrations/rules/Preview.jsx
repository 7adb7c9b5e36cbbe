import { rowFieldsOf } from '@faxwren/domain/integrations/columns.js';
import { sampleContent } from '@faxwren/domain/integrations/content.js';
import { placeOf, PUSH_EVENTS } from '@faxwren/domain/integrations/rules.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, DashedRule, Icon, Text } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { useAccountQuery } from '../../../services/Account/accountApi';
import { joinDetails } from '../../../utils/format';
import { ToolBadge } from '../ToolBadge';
import { aboutTool } from '../wording';
import { useShared } from './useShared';

const SAMPLE_IDS = { faxId: '8d41c2', marker: 'fw5c1e07a94b2d68f3e0a1' };

function Line({ label, value }) {
  return (
    <View className="flex-row gap-3">
      <Text variant="small" tone="muted" className="w-20 shrink-0">
        {label}
      </Text>
      <Text variant="small" className="min-w-0 flex-1">
        {value}
      </Text>
    </View>
  );
}

/** The mapped columns or, before any is mapped, everything that could be. */
function RowBody({ rule, content }) {
  const { t } = useTranslation('integrations');
  const fields = rowFieldsOf(rule).filter((field) => content.values[field]);
  const mapped = fields.filter((field) => rule.columns[field]);
  return (mapped.length > 0 ? mapped : fields).map((field) => (
    <Line
      key={field}
      label={rule.columns[field]?.label ?? t(`editor.fields.${field}`)}
      value={content.values[field]}
    />
  ));
}

function TextBody({ rule, content }) {
  const { t } = useTranslation('integrations');
  const isMessage = rule.record === 'message';
  return (
    <>
      <Text weight="bold">{isMessage ? content.headline : content.title}</Text>
      {content.lines.map((line) => (
        <Line key={line.label} {...line} />
      ))}
      {!isMessage && <Line label={t('editor.fields.marker')} value={content.marker} />}
      <Text variant="label" tone="link">
        {t('preview.link')}
      </Text>
    </>
  );
}

/** What this rule would write for a sample fax, made by the same code that the server writes with. */
export function Preview({ values, connection }) {
  const { t } = useTranslation('integrations');
  const { config } = usePorts();
  const { data: account } = useAccountQuery();
  const rule = { ...values, include: useShared(values.include, connection) };
  const words = aboutTool(rule);
  const Body = rule.record === 'row' ? RowBody : TextBody;
  const content = sampleContent({
    event: PUSH_EVENTS.find((event) => rule.events.includes(event)) ?? 'received',
    include: rule.include,
    at: new Date(),
    timeZone: account?.timeZone,
    appUrl: config.dashboardUrl,
    ...SAMPLE_IDS,
  });

  return (
    <View
      role="region"
      aria-label={t('preview.title')}
      className="gap-3.5 rounded-3xl bg-chrome p-4"
    >
      <View className="flex-row items-center gap-3">
        <ToolBadge tool={rule.tool} tone="brand" />
        <View className="flex-1">
          <Text weight="bold" tone="onChrome" level={2}>
            {t('preview.heading', words)}
          </Text>
          <Text variant="caption" tone="onChromeMuted" numberOfLines={1}>
            {joinDetails(t(`preview.records.${rule.record}`), placeOf(rule, connection))}
          </Text>
        </View>
      </View>
      <DashedRule />
      <Card className="gap-2">
        <Body rule={rule} content={content} />
        {rule.include.includes('pdf') && (
          <Chip icon="attach" label={t('preview.pdf')} className="self-start" />
        )}
      </Card>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="shield-checkmark-outline" size={15} tone="onChromeMuted" />
        <Text variant="caption" tone="onChromeMuted" className="shrink">
          {t('preview.footnote')}
        </Text>
      </View>
    </View>
  );
}
