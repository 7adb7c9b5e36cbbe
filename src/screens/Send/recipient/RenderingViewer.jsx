import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '../../../components';
import { FullScreen } from '../../../components/FullScreen';
import { ViewerFailure } from '../../../components/ViewerControls';
import { usePorts } from '../../../context/PortsContext';
import { useRenderingFileQuery } from '../../../services/Send/renderingsApi';

export function RenderingViewer({ renderingId, initialPage, onClose }) {
  const { t } = useTranslation('send');
  const { PdfViewer } = usePorts();
  const { currentData: bytes, error, isFetching, refetch } = useRenderingFileQuery(renderingId);
  return (
    <FullScreen title={t('preview.title')} onClose={onClose}>
      <View className="flex-1 justify-center">
        {bytes && <PdfViewer bytes={bytes} initialPage={initialPage} />}
        {isFetching && <Spinner tone="brand" />}
        {error && !isFetching && <ViewerFailure error={error} onRetry={refetch} />}
      </View>
    </FullScreen>
  );
}
