import { baaRequestSchema } from '@faxwren/domain/compliance.js';
import { useTranslation } from 'react-i18next';
import { Button, FormField, FormProblem, InnerFrame, Text } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useRequestBaaMutation } from '../../services/Compliance/complianceApi';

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
  const form = useMutationForm({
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
        <>
          <FormProblem error={form.error} />
          <Button
            label={t(request ? 'save' : 'baa.request')}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Text variant="small" tone="muted">
        {t('baa.intro')}
      </Text>
      {BAA_FIELDS.map((name, index) => (
        <FormField
          key={name}
          {...form.fieldProps(BAA_FIELDS[index + 1])}
          name={name}
          label={t(`baa.fields.${name}`)}
          autoCapitalize="words"
          {...FIELD_PROPS[name]}
        />
      ))}
    </InnerFrame>
  );
}
