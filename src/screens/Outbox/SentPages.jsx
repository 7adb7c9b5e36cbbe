import { useTranslation } from 'react-i18next';
import { ErrorState, InnerFrame, Spinner } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useFaxPagesQuery } from '../../services/Faxes/faxApi';

export function SentPages({ route }) {
  const { t } = useTranslation('outbox');
  const { PdfViewer } = usePorts();
  const {
    currentData: bytes,
    error,
    isError,
    refetch,
  } = useFaxPagesQuery({ faxId: route.params.faxId });
  const waiting = isError ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Spinner size="large" className="flex-1" />
  );
  return (
    <InnerFrame title={t('sentPages')} scroll={false}>
      {bytes ? <PdfViewer bytes={bytes} rotation={0} /> : waiting}
    </InnerFrame>
  );
}
