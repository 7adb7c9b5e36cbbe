import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmContext, ConfirmOutlet, ConfirmOutletContext } from '../context/ConfirmContext';
import { Dialog } from './Dialog';

const NO_OUTLET = {};

function ConfirmDialog({ question, onAnswer }) {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('cancel'),
    destructive,
    icon,
    tone,
    content,
  } = question;
  return (
    <Dialog
      icon={icon ?? (destructive ? 'warning-outline' : 'help-outline')}
      tone={tone ?? (destructive ? 'danger' : 'success')}
      title={title}
      message={message}
      onClose={() => onAnswer(false)}
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: () => onAnswer(false) },
        {
          label: confirmLabel,
          variant: destructive ? 'danger' : 'primary',
          onPress: () => onAnswer(true),
        },
      ]}
    >
      {content}
    </Dialog>
  );
}

/** Serves `useConfirm`. A question with `render(answer)` draws its own dialog. */
export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [outlets, setOutlets] = useState([]);

  const confirm = useCallback(
    (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    [],
  );
  const addOutlet = useCallback((id) => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);
  const answer = (isConfirmed) => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };
  // A question that a newer one replaces is declined, or its asker would wait for ever.
  useEffect(() => () => question?.resolve(false), [question]);

  const dialog = question && (
    <ConfirmOutletContext value={NO_OUTLET}>
      {question.render?.(answer) ?? <ConfirmDialog question={question} onAnswer={answer} />}
    </ConfirmOutletContext>
  );

  return (
    <ConfirmContext value={confirm}>
      <ConfirmOutletContext value={{ addOutlet, newestOutlet: outlets.at(-1), dialog }}>
        <ConfirmOutlet />
        {children}
      </ConfirmOutletContext>
    </ConfirmContext>
  );
}
