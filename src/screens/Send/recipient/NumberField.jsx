import {
  formatAsTyped,
  formatFaxNumber,
  isNearMiss,
  parseFaxNumber,
} from '@faxwren/domain/faxNumber.js';
import { SHARED_REFUSALS } from '@faxwren/domain/refusal.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Field, IconButton, Notice } from '../../../components';
import { recipientTyped, selectDraft } from '../../../features/Draft';
import { useRecipientsQuery } from '../../../services/Send/recipientsApi';

// Every number passes through these while it is typed, so they wait until Send is pressed.
const UNFINISHED = ['number_missing', 'number_too_short'];

function NearMiss({ e164, onUse }) {
  const { t } = useTranslation('send');
  const { data: recipients = [] } = useRecipientsQuery();
  const isKnown = recipients.some((recipient) => recipient.e164 === e164);
  const near = !isKnown && recipients.find((recipient) => isNearMiss(recipient.e164, e164));
  if (!near) return null;

  const number = formatFaxNumber(near.e164);
  const isSwap = [...e164].filter((digit, at) => digit !== near.e164[at]).length > 1;
  const unbroken = number.replace(' ', '\u00A0').replace('-', '-\u2060');
  const recipient = near.name ? `${near.name}, ${unbroken}` : unbroken;
  return (
    <Notice
      tone="warning"
      message={t(isSwap ? 'recipient.oneSwapAway' : 'recipient.oneDigitAway', { recipient })}
      action={{ label: t('recipient.useThat'), onPress: () => onUse(number) }}
    />
  );
}

export function NumberField({ isRequired, ...input }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const { to } = useSelector(selectDraft);
  const { e164, problem } = parseFaxNumber(to);
  const showsProblem = problem && (isRequired || !UNFINISHED.includes(problem));

  const type = (text) => {
    // Formatting a half-made correction in the middle would throw the caret to the end.
    const isAtEnd = text.startsWith(to) || to.startsWith(text);
    dispatch(recipientTyped(isAtEnd || parseFaxNumber(text).e164 ? formatAsTyped(text) : text));
  };

  return (
    <>
      <Field
        label={t('recipient.number')}
        placeholder={t('recipient.placeholder')}
        inputMode="tel"
        // The device would offer the user's own phone number.
        autoComplete="off"
        enterKeyHint="done"
        value={to}
        onChangeText={type}
        error={showsProblem ? SHARED_REFUSALS[problem].message : undefined}
        trailing={
          to ? (
            <IconButton
              icon="close-circle"
              label={t('recipient.clear')}
              size={20}
              tone="outline"
              onPress={() => type('')}
            />
          ) : null
        }
        {...input}
      />
      {e164 ? <NearMiss e164={e164} onUse={type} /> : null}
    </>
  );
}
