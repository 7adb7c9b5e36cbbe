import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, DarkFrame, Spinner } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { selectIsDraftLoaded, selectPagePhoto, setPageCorners } from '../../features/Draft';
import { CornerEditor } from './corners/CornerEditor';
import { DarkMessage } from './DarkMessage';
import { examinePhoto } from './examinePhoto';

const NOTHING_FOUND = { found: null, confident: false };

/** What the detector makes of a photo, or null until it has looked. */
function useFinding(uri) {
  const { images } = usePorts();
  const [finding, setFinding] = useState(null);
  useEffect(() => {
    if (!uri) return;
    examinePhoto(images, uri)
      .catch(() => NOTHING_FOUND)
      .then(({ found, confident }) => setFinding({ uri, found, confident }));
  }, [images, uri]);
  return finding?.uri === uri ? finding : null;
}

/** Crops a page that is already in the draft: a scan, or a photo from the library. */
export function ScanCorners({ navigation, route }) {
  const { pageId } = route.params;
  const { t } = useTranslation('scanner');
  const dispatch = useDispatch();
  const photo = useSelector((state) => selectPagePhoto(state, pageId));
  const isGone = useSelector(selectIsDraftLoaded) && !photo;
  const finding = useFinding(photo?.uri);
  const leave = () => navigation.goBack();

  function save(corners) {
    dispatch(setPageCorners({ pageId, corners }));
    leave();
  }

  return (
    <DarkFrame title={t('corners.title')}>
      {isGone && (
        <DarkMessage
          icon="document-outline"
          title={t('corners.gone.title')}
          message={t('corners.gone.message')}
          action={{ label: t('corners.gone.action'), onPress: leave }}
        />
      )}
      {!isGone && !finding && (
        <View className="flex-1 items-center justify-center">
          <Spinner tone="brand" size="large" label={t('corners.finding')} />
        </View>
      )}
      {finding && (
        <CornerEditor
          photo={photo}
          initial={photo.corners ?? (finding.confident ? finding.found : null)}
          found={finding.found}
          actions={(corners) => (
            <>
              <Button className="flex-1" variant="secondary" label={t('cancel')} onPress={leave} />
              <Button className="flex-1" label={t('save')} onPress={() => save(corners)} />
            </>
          )}
        />
      )}
    </DarkFrame>
  );
}
