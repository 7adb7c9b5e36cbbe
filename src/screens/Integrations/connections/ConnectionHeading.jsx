import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Text } from '../../../components';
import { ToolBadge } from '../ToolBadge';

export function ConnectionHeading({ connection: { tool, label, status } }) {
  const { t } = useTranslation('integrations');
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <ToolBadge tool={tool} />
      <View className="flex-1">
        <Text weight="semibold">{TOOLS[tool].name}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {label}
        </Text>
      </View>
      <Chip
        label={t(`connection.status.${status}`)}
        tone={status === 'connected' ? 'success' : 'danger'}
      />
    </View>
  );
}
