import { isInFlight, MAX_DIALS } from '@faxwren/domain/faxState.js';
import { t } from 'i18next';
import { formatCost, formatDuration, joinDetails } from '../../utils/format';
import { STATUS_LOOKS } from './statusLooks';

const UNANSWERED = { tone: 'warning', icon: 'call-outline' };
const ATTEMPT_LOOKS = {
  delivered: STATUS_LOOKS.delivered,
  busy: UNANSWERED,
  no_answer: UNANSWERED,
  unknown: { tone: 'warning', icon: 'help' },
};

const resultTitle = (code) => t(`outbox:results.${code}.title`);

function attemptStep({ number, startedAt, endedAt, resultCode, pagesSent }, { pageCount }) {
  const name = t('outbox:timeline.attempt', { number });
  if (!endedAt) {
    return {
      ...STATUS_LOOKS.sending,
      at: startedAt,
      title: joinDetails(name, t('outbox:timeline.onCall')),
      detail: t('outbox:timeline.onCallDetail'),
    };
  }
  return {
    ...(ATTEMPT_LOOKS[resultCode] ?? STATUS_LOOKS.failed),
    at: startedAt,
    title: joinDetails(name, resultTitle(resultCode)),
    detail: joinDetails(
      resultCode,
      t('outbox:timeline.pagesSent', { sent: pagesSent, count: pageCount }),
      formatDuration(endedAt - startedAt),
    ),
  };
}

const holdStep = (hold, isRetry) => ({
  tone: 'neutral',
  icon: isRetry ? 'refresh' : 'time-outline',
  at: hold.queuedAt,
  title: isRetry ? t('outbox:timeline.queuedAgain') : t('outbox:status.queued'),
  detail: t('outbox:timeline.held', { cost: formatCost(hold) }),
});

const refundStep = (hold, at) => ({
  tone: 'success',
  icon: 'arrow-undo-outline',
  at,
  title: t('outbox:timeline.refunded'),
  detail: t('outbox:timeline.returned', { cost: formatCost(hold) }),
});

/** What follows the calls of the newest transmission. */
function closingSteps(fax, hold, lastCall) {
  if (isInFlight(fax) && fax.nextDialAt) {
    const detail = t('outbox:timeline.attemptOf', { number: fax.dials + 1, total: MAX_DIALS });
    return [
      {
        tone: 'neutral',
        icon: 'hourglass-outline',
        at: fax.nextDialAt,
        title: t('outbox:timeline.next'),
        detail,
      },
    ];
  }
  if (fax.status !== 'failed') return [];
  const refund = refundStep(hold, fax.completedAt);
  if (lastCall?.resultCode === fax.resultCode) return [refund];
  const endWithoutCall = {
    ...STATUS_LOOKS.failed,
    at: fax.completedAt,
    title: resultTitle(fax.resultCode),
    detail: fax.resultCode,
  };
  return [endWithoutCall, refund];
}

/** A sent fax's story, oldest first, as `{ tone, icon, at, title, detail }` steps. */
export function timelineOf(fax, attempts) {
  return fax.transmissions.flatMap((hold, index) => {
    const calls = attempts
      .filter(({ transmission }) => transmission === index + 1)
      .sort((a, b) => a.number - b.number);
    // Only a failed fax can be retried, so each earlier transmission ended in a refund.
    const ending =
      index + 1 === fax.transmission
        ? closingSteps(fax, hold, calls.at(-1))
        : [refundStep(hold, null)];
    return [holdStep(hold, index > 0), ...calls.map((call) => attemptStep(call, fax)), ...ending];
  });
}
