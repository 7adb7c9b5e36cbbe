import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Text, TextButton } from '../../../components';
import { Grid } from '../Grid';
import { aboutTool, named } from '../wording';
import { ConnectionHeading } from './ConnectionHeading';
import { useActivity } from './useActivity';
import { useConnect } from './useConnect';

export function ConnectionCards({ connections }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const activityOf = useActivity();
  const { connect, busyTool, sheets } = useConnect();

  return (
    <>
      <Grid minWidth={330}>
        {connections.map((connection) => {
          const { id, tool, label, status } = connection;
          const subject = `${aboutTool(connection).tool}, ${label}`;
          return (
            <Card key={id} className="grow pb-1.5">
              <ConnectionHeading connection={connection} />
              <View className="flex-row items-center gap-x-3">
                <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
                  <Text variant="small" tone="muted">
                    {activityOf(connection)}
                  </Text>
                  {status !== 'connected' && (
                    <TextButton
                      label={t('reconnect')}
                      aria-label={named(t('reconnect'), subject)}
                      busy={busyTool === tool}
                      onPress={() => connect(tool, connection)}
                    />
                  )}
                </View>
                <IconButton
                  icon="settings-outline"
                  size={18}
                  tone="muted"
                  label={named(t('connection.manage'), subject)}
                  className="-mx-3"
                  onPress={() => navigation.navigate('ToolConnection', { connectionId: id })}
                />
              </View>
            </Card>
          );
        })}
      </Grid>
      {sheets}
    </>
  );
}
