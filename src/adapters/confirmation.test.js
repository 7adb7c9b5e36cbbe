import { AppError } from '../utils/errors';
import { withConfirmation } from './confirmation';

function backendAnswering(isConfirmed) {
  let hasConfirmed = false;
  const backend = withConfirmation({
    async call(name) {
      if (!hasConfirmed) throw new AppError('confirmation_needed', 'Confirm first.');
      return name;
    },
  });
  const ask = jest.fn(async () => (hasConfirmed = isConfirmed));
  backend.onConfirmationNeeded(ask);
  return { backend, ask };
}

test('requests that need confirming share one prompt, and are then repeated', async () => {
  const { backend, ask } = backendAnswering(true);
  expect(await Promise.all([backend.call('first'), backend.call('second')])).toEqual([
    'first',
    'second',
  ]);
  expect(ask).toHaveBeenCalledTimes(1);
});

test('declining the prompt cancels the request', async () => {
  const { backend } = backendAnswering(false);
  await expect(backend.call('createApiKey')).rejects.toMatchObject({ code: 'canceled' });
});
