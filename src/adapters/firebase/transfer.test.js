import { TIMEOUT_MS } from '../../constants/timing';
import { transfer } from './transfer';

let request;

jest.useFakeTimers();
beforeEach(() => {
  request = { upload: {}, open() {}, send: jest.fn(), abort: jest.fn(() => request.onabort()) };
  global.XMLHttpRequest = jest.fn(() => request);
});

const upload = (options) => transfer({ method: 'PUT', url: '/uploads/a', headers: {}, ...options });

test('a slow upload goes on while it makes progress, and times out once it stalls', async () => {
  const onProgress = jest.fn();
  const result = upload({ onProgress });
  for (const loaded of [1, 2, 3]) {
    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    request.upload.onprogress({ loaded, total: 9 });
  }
  expect(request.abort).not.toHaveBeenCalled();
  expect(onProgress).toHaveBeenLastCalledWith(3, 9);

  jest.advanceTimersByTime(TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
  expect(request.abort).toHaveBeenCalled();
});

test('a signal stops an upload, and keeps another from starting', async () => {
  const stop = new AbortController();
  const result = upload({ signal: stop.signal });
  stop.abort();

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  await expect(upload({ signal: stop.signal })).rejects.toMatchObject({ code: 'aborted' });
  expect(request.send).toHaveBeenCalledTimes(1);
});
