import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  OutcomeCard,
  QueryState,
  Section,
  SettingRow,
  Text,
  ValueRow,
} from '../../../components';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import { usePushQuery, useReplayPushMutation } from '../../../services/Integrations/pushesApi';
import { formatDateTime, formatTime } from '../../../utils/format';
import { Gone } from '../Gone';
import { Grid } from '../Grid';
import { SubFrame } from '../SubFrame';
import { destinationOf, faxOf, reasonOf, resultOf } from '../wording';
import { useNextStep } from './useNextStep';

function Actions({ push }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const next = useNextStep(push);
  const [replay, { isLoading }] = useToastedMutation(useReplayPushMutation());
  const { id: pushId, faxId, event, status, reason } = push;
  const mayBeFixedInTool = status === 'held' && !['paused', 'signed_out'].includes(reason);

  return (
    <Grid even minWidth={220}>
      {next && <Button label={next.label} busy={next.busy} onPress={next.onPress} />}
      {mayBeFixedInTool && (
        <Button
          variant="secondary"
          label={t('pushes.checkNow')}
          busy={isLoading}
          onPress={() => replay({ pushId })}
        />
      )}
      {faxId && (
        <Button
          variant="secondary"
          label={t('push.viewFax')}
          onPress={() =>
            navigation.navigate(event === 'received' ? 'InboundFax' : 'Transmission', { faxId })
          }
        />
      )}
    </Grid>
  );
}

function Tries({ push }) {
  const { t } = useTranslation('integrations');
  return (
    <Section title={t('push.tries')}>
      <Card divided>
        {push.tries.map(({ at, code }, index) => (
          <SettingRow
            key={index}
            icon={code === 'done' ? 'checkmark' : 'alert'}
            tone={code === 'done' ? 'success' : 'warning'}
            title={t('push.try', { number: index + 1 })}
            subtitle={reasonOf(code, push)}
            trailing={
              <Text variant="caption" tone="muted">
                {formatTime(at)}
              </Text>
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function Story({ push }) {
  const { t } = useTranslation('integrations');
  const { label, tone, icon } = resultOf(push);
  return (
    <>
      <OutcomeCard icon={icon} tone={tone} title={label}>
        <Text variant="small" tone="muted" className="w-full text-center">
          {destinationOf(push)}
        </Text>
      </OutcomeCard>
      {push.reason && <Notice tone={tone} message={reasonOf(push.reason, push)} />}
      {push.status === 'done' &&
        push.notes.map((note) => <Notice key={note} message={reasonOf(note, push)} />)}
      <Card>
        <ValueRow label={t('pushes.headings.fax')} value={faxOf(push)} />
        <ValueRow label={t('push.by')} value={t(`push.triggers.${push.trigger}`)} />
        <ValueRow label={t('push.started')} value={formatDateTime(push.createdAt)} />
        {push.status === 'retrying' && (
          <ValueRow label={t('push.nextTry')} value={formatDateTime(push.nextTryAt)} />
        )}
      </Card>
      <Actions push={push} />
      {push.tries.length > 0 && <Tries push={push} />}
    </>
  );
}

export function PushDetail({ route }) {
  const { t } = useTranslation('integrations');
  const query = usePushQuery(route.params.pushId);
  return (
    <SubFrame title={t('push.title')}>
      <QueryState query={query} rows={3}>
        {(push) => (push ? <Story push={push} /> : <Gone title={t('push.gone')} />)}
      </QueryState>
    </SubFrame>
  );
}
