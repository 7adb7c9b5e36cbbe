import { mayHaveArrived } from '@faxwren/domain/faxState.js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionSheet,
  Button,
  EmptyState,
  ErrorState,
  InnerFrame,
  Notice,
  SkeletonList,
} from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useFaxQuery, useFaxViewQuery } from '../../services/Faxes/faxApi';
import { useAttemptsQuery } from '../../services/Outbox/outboxApi';
import { PushSheet } from '../Integrations/PushSheet';
import { Timeline } from './Timeline';
import { FactsCard, StatusCard } from './TransmissionCards';
import { useTransmissionActions } from './useTransmissionActions';

function TransmissionDetail({ fax, attempts }) {
  const { t } = useTranslation('outbox');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isPushOpen, setPushOpen] = useState(false);
  const { config } = usePorts();
  const [main, second, ...others] = useTransmissionActions(fax);
  const pushToTool = config.isDashboard && {
    title: t('integrations:sheet.title'),
    icon: 'git-network-outline',
    onPress: () => setPushOpen(true),
  };
  const menu = {
    icon: 'ellipsis-horizontal',
    label: t('more'),
    variant: 'secondary',
    onPress: () => setMenuOpen(true),
  };

  return (
    <InnerFrame
      title={t('transmission')}
      action={others.length > 0 && menu}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button className="grow basis-60" {...main} />
          {second && <Button className="grow basis-60" variant="secondary" {...second} />}
        </View>
      }
    >
      <StatusCard fax={fax} />
      {fax.status === 'failed' && (
        <Notice
          tone={mayHaveArrived(fax) ? 'warning' : 'neutral'}
          message={t(`results.${fax.resultCode}.advice`)}
        />
      )}
      <Timeline fax={fax} attempts={attempts} />
      <FactsCard fax={fax} />
      <ActionSheet
        visible={isMenuOpen}
        title={t('more')}
        onClose={() => setMenuOpen(false)}
        actions={[
          pushToTool,
          ...others.map(({ label, icon, tone, onPress }) => ({
            title: label,
            icon,
            tone,
            onPress,
          })),
        ]}
      />
      {isPushOpen && <PushSheet faxId={fax.id} visible onClose={() => setPushOpen(false)} />}
    </InnerFrame>
  );
}

export function Transmission({ navigation, route }) {
  const { t } = useTranslation('outbox');
  const { faxId } = route.params;
  // Nothing of the fax is read until its view is in the audit log.
  const view = useFaxViewQuery({ faxId });
  const audited = view.currentData ? { faxId } : skipToken;
  const fax = useFaxQuery(audited);
  const attempts = useAttemptsQuery(audited);

  if (fax.currentData?.direction === 'out' && attempts.currentData) {
    return <TransmissionDetail fax={fax.currentData} attempts={attempts.currentData} />;
  }

  const failed = [view, fax, attempts].find(({ isError }) => isError);
  const isGone =
    view.error?.code === 'not_found' ||
    fax.currentData === null ||
    fax.currentData?.direction === 'in';
  return (
    <InnerFrame title={t('transmission')}>
      {isGone && (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.action'), onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      {!isGone &&
        (failed ? <ErrorState error={failed.error} onRetry={failed.refetch} /> : <SkeletonList />)}
    </InnerFrame>
  );
}
