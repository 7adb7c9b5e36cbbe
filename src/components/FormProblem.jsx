import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

const FEW_TRIES = 2;

function useMinutesLeft(seconds) {
  const [minutes, setMinutes] = useState(Math.ceil(seconds / 60));
  useEffect(() => {
    const endsAt = Date.now() + seconds * 1000;
    const timer = setInterval(() => setMinutes(Math.ceil((endsAt - Date.now()) / 60_000)), 1000);
    return () => clearInterval(timer);
  }, [seconds]);
  return minutes;
}

function Lockout({ seconds, action }) {
  const { t } = useTranslation('auth');
  const count = useMinutesLeft(seconds);
  if (count <= 0) return null;
  return (
    <Notice
      tone="danger"
      icon="time"
      title={t('lockout.title')}
      message={t('lockout.wait', { count })}
      action={action}
    />
  );
}

/** Why a form was turned down. A lockout counts down, and may offer `lockoutAction`. */
export function FormProblem({ error, lockoutAction }) {
  const { t } = useTranslation('auth');
  if (!error || error.code === 'canceled') return null;

  const { code, message, details } = error;
  if (code === 'locked_out')
    return <Lockout seconds={details.retryAfterSeconds} action={lockoutAction} />;

  const count = details.triesLeft;
  return (
    <Notice
      tone="danger"
      message={count <= FEW_TRIES ? t('lockout.triesLeft', { message, count }) : message}
    />
  );
}
