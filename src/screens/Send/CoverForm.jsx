import {
  MAX_COVER_MESSAGE_LENGTH,
  MAX_COVER_SUBJECT_LENGTH,
  MAX_NAME_LENGTH,
} from '@faxwren/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Field, Sheet } from '../../components';
import { coverEdited, selectDraft } from '../../features/Draft';

/** Each keystroke goes straight into the draft, so no way of closing the form loses any text. */
export function CoverForm({ visible, onClose }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const { cover } = useSelector(selectDraft);
  const field = (name) => ({
    label: t(`cover.${name}`),
    value: cover[name],
    onChangeText: (text) => dispatch(coverEdited({ [name]: text })),
  });

  return (
    <Sheet
      visible={visible}
      title={t('cover.title')}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <Field
        {...field('toName')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Field
        {...field('fromName')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Field {...field('subject')} maxLength={MAX_COVER_SUBJECT_LENGTH} autoComplete="off" />
      <Field
        {...field('message')}
        multiline
        maxLength={MAX_COVER_MESSAGE_LENGTH}
        hint={t('cover.length', { length: cover.message.length, max: MAX_COVER_MESSAGE_LENGTH })}
      />
    </Sheet>
  );
}
