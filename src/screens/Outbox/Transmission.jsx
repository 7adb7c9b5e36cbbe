import { isInFlight, mayHaveArrived } from '@faxwren/domain/faxState.js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, ErrorState, InnerFrame, Notice, SkeletonList } from '../../components';
import { useFaxQuery, useFaxViewQuery } from '../../services/Faxes/faxApi';
import { useAttemptsQuery } from '../../services/Outbox/outboxApi';
import { FaxMenu } from '../Faxes/FaxMenu';
import { Timeline } from './Timeline';
import { FactsCard, StatusCard } from './TransmissionCards';
import { useTransmissionActions } from './useTransmissionActions';

function TransmissionDetail({ fax, attempts, onDeleted }) {
  const { t } = useTranslation('outbox');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [main, second, ...others] = useTransmissionActions(fax);
  const menu = {
    icon: 'ellipsis-horizontal',
    label: t('more'),
    variant: 'secondary',
    onPress: () => setMenuOpen(true),
  };

  return (
    <InnerFrame
      title={t('transmission')}
      action={!isInFlight(fax) && menu}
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
      <FaxMenu
        fax={fax}
        actions={others}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        onDeleted={onDeleted}
      />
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
  const openOutbox = () => navigation.navigate('Outbox');

  if (fax.currentData?.direction === 'out' && attempts.currentData) {
    return (
      <TransmissionDetail
        fax={fax.currentData}
        attempts={attempts.currentData}
        onDeleted={openOutbox}
      />
    );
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
          action={{ label: t('gone.action'), onPress: openOutbox }}
        />
      )}
      {!isGone &&
        (failed ? <ErrorState error={failed.error} onRetry={failed.refetch} /> : <SkeletonList />)}
    </InnerFrame>
  );
}
