import { TIMEOUT_MS } from '../../constants/timing';
import { AppError } from '../../utils/errors';

/**
 * One HTTP exchange of bytes, which times out only when it stops making progress. It uses
 * XMLHttpRequest because `fetch` reports no upload progress.
 */
export function transfer({ method, url, headers, body = null, onProgress, signal }) {
  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  let stallTimer;

  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new AppError('aborted');
    const keepWaiting = () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        reject(new AppError('timeout'));
        abort();
      }, TIMEOUT_MS);
    };

    request.open(method, url);
    request.responseType = 'arraybuffer';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      onProgress?.(loaded, total);
    };
    request.onprogress = keepWaiting;
    request.onload = () =>
      resolve({ status: request.status, bytes: new Uint8Array(request.response) });
    request.onerror = () => reject(new AppError('network'));
    request.onabort = () => reject(new AppError('aborted'));
    signal?.addEventListener('abort', abort);
    keepWaiting();
    request.send(body);
  }).finally(() => {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abort);
  });
}
