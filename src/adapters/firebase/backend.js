import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { z } from 'zod';
import { TIMEOUT_MS } from '../../constants/timing';
import { AppError } from '../../utils/errors';
import { transfer } from './transfer';

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.looseObject({}).default({}),
});

// The SDK reports a request that never arrived as "internal".
const CALL_FAILURES = {
  'functions/deadline-exceeded': 'timeout',
  'functions/internal': 'network',
  'functions/unavailable': 'network',
};

function toAppError(answer, otherwise = 'unexpected') {
  const { data: refusal } = refusalSchema.safeParse(answer);
  return refusal
    ? new AppError(refusal.code, refusal.message, refusal.details)
    : new AppError(otherwise);
}

const parseJson = (bytes) => JSON.parse(new TextDecoder().decode(bytes));

export function createBackendPort({ app, auth }, functionsUrl) {
  const router = httpsCallableFromURL(getFunctions(app), `${functionsUrl}/call`, {
    timeout: TIMEOUT_MS,
  });

  async function exchange(method, path, { headers, ...options } = {}) {
    const token = await auth.currentUser.getIdToken().catch(() => {
      throw new AppError('network');
    });
    const { status, bytes } = await transfer({
      method,
      url: `${functionsUrl}/files${path}`,
      headers: { Authorization: `Bearer ${token}`, ...headers },
      ...options,
    });
    if (status >= 400) throw toAppError(parseJson(bytes).error);
    return bytes;
  }

  return {
    async call(name, input = {}) {
      try {
        return (await router({ name, input })).data;
      } catch (error) {
        throw toAppError(error.details, CALL_FAILURES[error.code]);
      }
    },
    getBytes: (path) => exchange('GET', path),
    getJson: (path) => exchange('GET', path).then(parseJson),
    /** `onProgress(sentBytes, totalBytes)`. */
    upload: (path, body, { onProgress, signal } = {}) =>
      exchange('PUT', path, {
        body,
        headers: { 'Content-Type': 'application/octet-stream' },
        onProgress,
        signal,
      }).then(parseJson),
  };
}
