import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TextButton, toast, useConfirm } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { addFiles } from '../../../features/Draft';
import { DarkMessage } from '../DarkMessage';

const ICONS = { denied: 'camera-outline', missing: 'images-outline', failed: 'alert-outline' };

/** Why there is no preview, with the way on. `problem` is 'denied', 'missing' or 'failed'. */
export function CameraProblem({ problem, onRetry }) {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { links, pickers } = usePorts();

  async function explainSiteSettings() {
    const shouldRetry = await confirm({
      icon: 'options-outline',
      title: t('siteSettings.title'),
      message: t('siteSettings.message'),
      confirmLabel: t('tryAgain'),
      cancelLabel: t('close'),
    });
    if (shouldRetry) onRetry();
  }

  function addPhotos(picked) {
    if (picked.length === 0) return;
    dispatch(addFiles(picked));
    navigation.goBack();
  }

  const openSettings = links.openSettings ?? explainSiteSettings;
  const choosePhotos = {
    label: t('problems.choosePhotos'),
    onPress: () =>
      pickers.photos().then(addPhotos, () => toast.error(t('send:sources.pickFailed'))),
  };
  const action = {
    denied: { label: t('problems.openSettings'), onPress: () => openSettings() },
    failed: { label: t('tryAgain'), onPress: onRetry },
    missing: choosePhotos,
  }[problem];

  return (
    <DarkMessage
      icon={ICONS[problem]}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={action}
    >
      {action !== choosePhotos && (
        <TextButton className="-mt-7 self-center px-4" {...choosePhotos} />
      )}
    </DarkMessage>
  );
}
