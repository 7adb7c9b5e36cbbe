import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Icon, Notice, Text, TextButton } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import {
  usePausePushRuleMutation,
  useSendTestPushMutation,
} from '../../../services/Integrations/pushesApi';
import { named, reasonOf, sharingOf, titleOf, triggerOf } from '../wording';
import { TestDialog } from './TestDialog';
import { useShared } from './useShared';

function RuleActions({ rule: { id: ruleId, tool, paused }, title }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const { newId } = usePorts();
  const [sendTest, test] = useToastedMutation(useSendTestPushMutation());
  const [pause] = useToastedMutation(usePausePushRuleMutation());
  const labels = (key) => ({ label: t(key), 'aria-label': named(t(key), title) });

  return (
    <View className="flex-row flex-wrap gap-x-3">
      <TextButton
        {...labels('test.send')}
        busy={test.isLoading}
        onPress={() => sendTest({ ruleId, requestId: newId() })}
      />
      <TextButton
        {...labels(paused ? 'rules.resume' : 'rules.pause')}
        className="min-w-16"
        onPress={() => pause({ ruleId, paused: !paused })}
      />
      <TextButton
        {...labels('rules.edit')}
        onPress={() => navigation.navigate('EditPushRule', { ruleId })}
      />
      {test.data && <TestDialog pushId={test.data.pushId} tool={tool} onClose={test.reset} />}
    </View>
  );
}

export function RuleRow({ rule, connection, stacked }) {
  const { t } = useTranslation('integrations');
  const title = titleOf(rule, connection);
  const sharing = sharingOf(useShared(rule.include, connection));
  const { paused, problem, tool } = rule;

  return (
    <View>
      <View className={stacked ? 'gap-0.5 pt-3.5' : 'flex-row items-center gap-3 py-1'}>
        <View
          className={
            stacked ? 'gap-1.5' : 'flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2'
          }
        >
          <View className="max-w-full flex-row flex-wrap items-center gap-2">
            {paused && <Chip tone="warning" icon="pause" label={t('rules.paused')} />}
            <Chip tone={paused ? 'neutral' : 'info'} label={triggerOf(rule)} className="shrink" />
            {!stacked && <Icon name="arrow-forward" size={16} tone="muted" />}
          </View>
          <Text variant="strong" tone={paused ? 'muted' : 'text'} className="max-w-full">
            {title}
          </Text>
        </View>
        <Text variant="small" tone="muted" className={stacked ? '' : 'mr-3 max-w-56 text-right'}>
          {sharing}
        </Text>
        <RuleActions rule={rule} title={title} />
      </View>
      {problem && (
        <Notice
          tone="danger"
          message={reasonOf(problem.code, { tool, ...problem })}
          className="mb-3"
        />
      )}
    </View>
  );
}
