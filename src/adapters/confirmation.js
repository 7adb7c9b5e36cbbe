import { t } from 'i18next';
import { AppError } from '../utils/errors';

/**
 * A backend port that repeats a request once the user has confirmed it, so no screen needs to know
 * which requests want the vault password. `onConfirmationNeeded(ask)` names who does the asking.
 */
export function withConfirmation(backend) {
  let ask = null;
  let asking = null;

  const confirming =
    (request) =>
    async (...args) => {
      try {
        return await request(...args);
      } catch (error) {
        if (error.code !== 'confirmation_needed' || !ask) throw error;
        asking ??= ask().finally(() => (asking = null));
        if (await asking) return request(...args);
        throw new AppError('canceled', t('security:confirm.canceled'));
      }
    };

  return {
    ...Object.fromEntries(
      Object.entries(backend).map(([name, request]) => [name, confirming(request)]),
    ),
    onConfirmationNeeded(asker) {
      ask = asker;
      return () => {
        ask = null;
        asking = null;
      };
    },
  };
}
