import { TOOL_IDS, TOOL_KINDS, TOOLS } from '@faxwren/domain/integrations/tools.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Icon, QueryState, Section, Spinner, Text, Touchable } from '../../../components';
import {
  useAvailableToolsQuery,
  useToolConnectionsQuery,
} from '../../../services/Integrations/connectionsApi';
import { Grid } from '../Grid';
import { ToolBadge } from '../ToolBadge';
import { aboutTool } from '../wording';
import { useConnect } from './useConnect';

function ToolCard({ tool, isAvailable, isConnected, busy, onPress }) {
  const { t } = useTranslation('integrations');
  const words = aboutTool({ tool });
  const about = isAvailable ? t(`catalog.about.${tool}`) : t('catalog.notSetUpHint', words);
  return (
    <Touchable
      {...(isAvailable && { 'aria-label': t('catalog.connectNamed', words) })}
      disabled={!isAvailable || busy}
      onPress={onPress}
      className={`grow flex-row items-center gap-3 rounded-2xl border-2 border-surface bg-surface p-3.5 ${isAvailable ? 'hover:border-link' : ''}`}
    >
      <ToolBadge tool={tool} size={48} tone={isAvailable ? 'success' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{words.tool}</Text>
          {isConnected && <Chip tone="success" label={t('connection.status.connected')} />}
          {!isAvailable && <Chip label={t('catalog.notSetUp')} />}
        </View>
        <Text variant="small" tone="muted">
          {about}
        </Text>
      </View>
      {busy && <Spinner aria-hidden />}
      {isAvailable && !busy && <Icon name="add-circle-outline" size={24} tone="link" />}
    </Touchable>
  );
}

export function ToolCatalog() {
  const { t } = useTranslation('integrations');
  const query = useAvailableToolsQuery();
  const { data: connections = [] } = useToolConnectionsQuery();
  const { connect, busyTool, sheets } = useConnect();

  return (
    <>
      <QueryState query={query}>
        {({ tools: available }) =>
          TOOL_KINDS.map((kind) => (
            <Section key={kind} title={t(`kinds.${kind}`)}>
              <Grid even minWidth={320}>
                {TOOL_IDS.filter((tool) => TOOLS[tool].kind === kind).map((tool) => (
                  <ToolCard
                    key={tool}
                    tool={tool}
                    isAvailable={available.includes(tool)}
                    isConnected={connections.some(
                      (each) => each.tool === tool && each.status === 'connected',
                    )}
                    busy={busyTool === tool}
                    onPress={() => connect(tool)}
                  />
                ))}
              </Grid>
            </Section>
          ))
        }
      </QueryState>
      {sheets}
    </>
  );
}
