import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { withTimeout } from '../../../utils/errors';
import PdfEngine from '../../dom/PdfEngine';
import { createPdfQueue } from '../../pdfQueue';
import { readBase64 } from './files';

const IDLE_MS = 120_000;

/**
 * The `pdf` port, and the component that hosts it. Hermes can't run pdf.js, so requests go one at
 * a time to a hidden web view, which exists only from the first request until it falls idle.
 */
export function createPdf() {
  const subscribers = new Set();
  let engineProps = null;
  let idleTimer;
  let lastId = 0;
  let restarts = 0;

  function setEngineProps(props) {
    engineProps = props;
    subscribers.forEach((notify) => notify());
    clearTimeout(idleTimer);
    if (props) idleTimer = setTimeout(() => setEngineProps(null), IDLE_MS);
  }

  function subscribe(notify) {
    subscribers.add(notify);
    return () => subscribers.delete(notify);
  }

  const send = (request) =>
    new Promise((resolve, reject) => {
      const onAnswer = async ({ id, result, failure }) => {
        if (id !== request.id) return;
        if (failure) reject(new Error(failure));
        else resolve(result);
      };
      setEngineProps({ request, onAnswer });
    });

  const ask = (method, ...args) =>
    withTimeout(send({ id: ++lastId, method, args })).catch((error) => {
      // A file that jams the web view must not jam it for the next one.
      if (error.code === 'timeout') restarts++;
      throw error;
    });

  function PdfHost() {
    const props = useSyncExternalStore(subscribe, () => engineProps);
    if (!props) return null;
    return (
      <View aria-hidden className="pointer-events-none absolute h-px w-px opacity-0">
        <PdfEngine key={restarts} {...props} readBase64={readBase64} />
      </View>
    );
  }

  const warmUp = () => setEngineProps(engineProps ?? {});
  return { pdf: { warmUp, ...createPdfQueue(ask) }, PdfHost };
}
