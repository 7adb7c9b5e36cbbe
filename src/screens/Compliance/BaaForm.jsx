import { baaRequestSchema } from '@faxwren/domain/compliance.js';
import { useTranslation } from 'react-i18next';
import { Button, FormField, InnerFrame, Text } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestBaaMutation } from '../../services/Compliance/complianceApi';
import { inForm } from '../Auth/Fields';
import { Problem } from '../Auth/Problem';
import { useSecretForm } from '../Auth/useSecretForm';

const FIELD_PROPS = {
  organization: { autoComplete: 'organization' },
  address: { autoComplete: 'street-address' },
  signerName: { autoComplete: 'name' },
  signerTitle: { autoComplete: 'organization-title' },
  signerEmail: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
};

export const BAA_FIELDS = Object.keys(FIELD_PROPS);

export function BaaForm({ request, onDone }) {
  const { t } = useTranslation('compliance');
  const form = useSecretForm({
    schema: baaRequestSchema,
    initial: request,
    mutation: useRequestBaaMutation(),
    onDone,
  });
  useDiscardGuard(form.formState.isDirty);

  return (
    <InnerFrame
      title={t('baa.title')}
      footer={
        <Button
          label={t(request ? 'save' : 'baa.request')}
          busy={form.isBusy}
          onPress={form.submit}
        />
      }
    >
      <Text variant="small" tone="muted">
        {t('baa.intro')}
      </Text>
      {BAA_FIELDS.map((name, index) => (
        <FormField
          key={name}
          {...inForm(form, BAA_FIELDS[index + 1])}
          name={name}
          label={t(`baa.fields.${name}`)}
          autoCapitalize="words"
          {...FIELD_PROPS[name]}
        />
      ))}
      <Problem error={form.error} />
    </InnerFrame>
  );
}
