import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { EmptyState, TextButton } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { discardDraft, draftReissued } from '../../../features/Draft';

/** For a draft whose Send got through although its answer never came back. */
export function AlreadySent({ faxId }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { newId } = usePorts();

  const view = () => {
    navigation.navigate('Outbox');
    navigation.navigate('Transmission', { faxId });
    dispatch(discardDraft());
  };

  return (
    <>
      <EmptyState
        icon="paper-plane-outline"
        title={t('submit.sentTitle')}
        message={t('submit.sentMessage')}
        action={{ label: t('submit.view'), onPress: view }}
      />
      <TextButton
        label={t('submit.sendAgain')}
        className="-mt-10 self-center"
        onPress={() => dispatch(draftReissued(newId()))}
      />
    </>
  );
}
