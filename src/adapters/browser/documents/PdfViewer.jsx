import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '../../../components';
import { ViewerControls, ViewerFailure } from '../../../components/ViewerControls';
import { loadPdfEngine } from './pdf';
import { PdfViewerPage } from './PdfViewerPage';

const GAP = 12;
const MAX_PAGE_WIDTH = 820;
const CONTROLS_HEIGHT = 76;

/** The document's `pages` and a way to draw them, once they are read. */
function usePdfPages(bytes, attempt) {
  const [state, setState] = useState({});

  useEffect(() => {
    let task;
    let isCurrent = true;

    async function read() {
      const { load, drawPage } = await loadPdfEngine();
      if (!isCurrent) return null;
      task = load(bytes);
      const pdf = await task.promise;
      const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
      return { pages: await Promise.all(pages), drawPage };
    }

    setState({});
    read()
      .catch(() => ({ hasFailed: true }))
      .then((next) => isCurrent && setState(next));
    return () => {
      isCurrent = false;
      task?.destroy();
    };
  }, [bytes, attempt]);

  const fail = useCallback(() => setState({ hasFailed: true }), []);
  return { ...state, fail };
}

function PageColumn({ pages, fitWidth, initialPage, ...pageProps }) {
  const { t } = useTranslation('send');
  const scroller = useRef(null);
  const centre = useRef(null);
  const [zoom, setZoom] = useState(1);
  const [pageInView, setPageInView] = useState(initialPage);

  useLayoutEffect(() => {
    const view = scroller.current;
    view.scrollTop = (view.children[initialPage - 1]?.offsetTop ?? GAP) - GAP;
  }, [initialPage]);

  // Zooming keeps the same spot in the middle of the view.
  const zoomTo = (next) => {
    const view = scroller.current;
    centre.current = {
      down: (view.scrollTop + view.clientHeight / 2) * (next / zoom),
      across: (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth,
    };
    setZoom(next);
  };
  useLayoutEffect(() => {
    const view = scroller.current;
    if (!centre.current) return;
    view.scrollLeft = centre.current.across * view.scrollWidth - view.clientWidth / 2;
    view.scrollTop = centre.current.down - view.clientHeight / 2;
  }, [zoom]);

  const followScroll = ({ currentTarget: view }) => {
    // The reading line slides down the view as it scrolls, so the last page is reached too.
    const line = (view.scrollTop / (view.scrollHeight - view.clientHeight)) * view.scrollHeight;
    setPageInView(Math.max(1, [...view.children].filter((page) => page.offsetTop <= line).length));
  };

  return (
    <>
      <div
        ref={scroller}
        role="group"
        aria-label={t('viewer.pages')}
        tabIndex={0}
        onScroll={followScroll}
        style={{ position: 'absolute', inset: 0, overflow: 'auto', paddingBottom: CONTROLS_HEIGHT }}
      >
        {pages.map((page) => (
          <PdfViewerPage
            key={page.pageNumber}
            page={page}
            {...pageProps}
            width={Math.round(fitWidth * zoom)}
            margin={GAP}
            label={t('viewer.page', { page: page.pageNumber, pageCount: pages.length })}
          />
        ))}
      </div>
      <ViewerControls page={pageInView} pageCount={pages.length} zoom={zoom} onZoom={zoomTo} />
    </>
  );
}

/** Fills its parent with the pages of a PDF. */
export function PdfViewer({ bytes, rotation = 0, initialPage = 1 }) {
  const [attempt, setAttempt] = useState(0);
  const [width, setWidth] = useState(0);
  const { pages, drawPage, hasFailed, fail } = usePdfPages(bytes, attempt);
  // A covered screen measures 0, which must not lose the reader's place.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View className="flex-1 justify-center" onLayout={measure}>
      {hasFailed && <ViewerFailure onRetry={() => setAttempt(attempt + 1)} />}
      {!pages && !hasFailed && <Spinner tone="outline" />}
      {pages && width > 0 && (
        <PageColumn
          pages={pages}
          drawPage={drawPage}
          fitWidth={Math.min(width - 2 * GAP, MAX_PAGE_WIDTH)}
          rotation={rotation}
          initialPage={initialPage}
          onFailure={fail}
        />
      )}
    </View>
  );
}
