import { useTranslation } from 'react-i18next';
import { Dialog, Spinner } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { usePushQuery } from '../../../services/Integrations/pushesApi';
import { aboutTool, reasonOf, resultOf } from '../wording';

function verdictOf(t, push) {
  const words = aboutTool(push);
  if (push.status !== 'done') {
    return {
      title: t(push.stage === 'writing' ? 'test.unsure' : 'test.failed'),
      message: reasonOf(push.reason, push),
    };
  }
  if (push.notes.includes('accepted_only')) {
    return {
      title: t('test.accepted'),
      message: t('test.acceptedMessage', words),
      icon: 'help',
      tone: 'info',
    };
  }
  const notes = push.notes.map((note) => reasonOf(note, push));
  return { title: t('test.done'), message: [...notes, t('test.doneMessage', words)].join(' ') };
}

/** Follows a test push to its end. */
export function TestDialog({ pushId, tool, onClose }) {
  const { t } = useTranslation('integrations');
  const { links } = usePorts();
  const { currentData: push } = usePushQuery(pushId);
  const words = aboutTool({ tool });
  const close = { label: t('close'), variant: 'secondary', onPress: onClose };

  if (!push || push.status === 'queued') {
    return (
      <Dialog
        icon="flask-outline"
        tone="info"
        title={t('test.sending')}
        message={t('test.sendingMessage', words)}
        actions={[close]}
        onClose={onClose}
      >
        <Spinner />
      </Dialog>
    );
  }
  const { icon, tone } = resultOf(push);
  const open = { label: t('pushes.openIn', words), onPress: () => links.open(push.recordUrl) };
  return (
    <Dialog
      icon={icon}
      tone={tone}
      {...verdictOf(t, push)}
      actions={push.recordUrl ? [close, open] : [close]}
      onClose={onClose}
    />
  );
}
