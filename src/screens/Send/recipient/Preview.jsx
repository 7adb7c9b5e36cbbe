import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ProgressBar, Section, Spinner, Text, TextButton } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { RenderedPages } from './RenderedPages';
import { RenderingViewer } from './RenderingViewer';

function progressOf(t, { uploaded, rendering }) {
  if (rendering) {
    const { pagesDone, pageCount } = rendering;
    const number = Math.min(pagesDone + 1, pageCount);
    return {
      value: pagesDone / pageCount,
      label: t('preview.rendering', { number, count: pageCount }),
    };
  }
  if (uploaded === undefined) return { value: 0, label: t('preview.starting') };
  return {
    value: uploaded,
    label: t('preview.uploading', { percent: Math.round(uploaded * 100) }),
  };
}

function Preparing({ problem, restart, ...stage }) {
  const { t } = useTranslation('send');
  const isOnline = useIsOnline();
  if (problem && isOnline) {
    return (
      <Notice
        tone="danger"
        message={problem.message}
        action={{ label: t('tryAgain'), onPress: restart }}
      />
    );
  }
  const progress = progressOf(t, stage);
  return (
    <Card inset className="min-h-40 justify-center gap-3">
      {isOnline && <Spinner aria-hidden />}
      <Text variant="small" tone="muted" className="text-center">
        {isOnline ? progress.label : t('preview.offline')}
      </Text>
      {isOnline && <ProgressBar {...progress} />}
    </Card>
  );
}

/** The server's own fax pages, or how far it has come with them. */
export function Preview(preparation) {
  const { t } = useTranslation('send');
  const [enlargedPage, setEnlargedPage] = useState(null);
  const { rendering } = preparation;

  if (rendering?.status !== 'ready') {
    return (
      <Section title={t('preview.title')}>
        <Preparing {...preparation} />
      </Section>
    );
  }
  return (
    <Section
      title={t('preview.title')}
      action={<TextButton label={t('preview.enlarge')} onPress={() => setEnlargedPage(1)} />}
    >
      <RenderedPages rendering={rendering} onEnlarge={setEnlargedPage} />
      {enlargedPage && (
        <RenderingViewer
          renderingId={rendering.id}
          initialPage={enlargedPage}
          onClose={() => setEnlargedPage(null)}
        />
      )}
    </Section>
  );
}
