import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, ErrorState, IconButton, Section, Spinner } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useFaxPagesQuery } from '../../services/Faxes/faxApi';
import { FullScreen } from '../../components/FullScreen';
import { senderOf } from './faxLooks';

// The viewer scrolls by itself, so it leaves some of the screen to scroll the card back with.
const SHARE_OF_WINDOW = 0.62;

export function FaxPages({ fax }) {
  const { t } = useTranslation('inbox');
  const { PdfViewer } = usePorts();
  const { height } = useWindowDimensions();
  const { currentData: bytes, error, isError, refetch } = useFaxPagesQuery({ faxId: fax.id });
  const [rotation, setRotation] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);

  const rotate = () => setRotation((rotation + 90) % 360);
  const viewer = bytes && <PdfViewer bytes={bytes} rotation={rotation} />;
  const controls = (
    <View className="-mr-2 flex-row">
      <IconButton
        icon="refresh"
        size={22}
        label={t('viewer.rotate')}
        disabled={!bytes}
        onPress={rotate}
      />
      <IconButton
        icon="expand-outline"
        size={22}
        label={t('viewer.enlarge')}
        disabled={!bytes}
        onPress={() => setEnlarged(true)}
      />
    </View>
  );

  return (
    <Section title={t('viewer.title')} action={controls}>
      {isError ? (
        <Card>
          <ErrorState title={t('viewer.failed')} error={error} onRetry={refetch} />
        </Card>
      ) : (
        <View
          className="justify-center overflow-hidden rounded-2xl bg-sunken"
          style={{ height: SHARE_OF_WINDOW * height }}
        >
          {bytes ? !isEnlarged && viewer : <Spinner />}
        </View>
      )}
      {isEnlarged && (
        <FullScreen
          title={senderOf(fax).name}
          left={
            <IconButton
              icon="refresh"
              tone="onChrome"
              label={t('viewer.rotate')}
              onPress={rotate}
            />
          }
          onClose={() => setEnlarged(false)}
        >
          {viewer}
        </FullScreen>
      )}
    </Section>
  );
}
