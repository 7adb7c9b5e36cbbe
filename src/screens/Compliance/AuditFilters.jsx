import { AUDIT_ACTORS } from '@faxwren/domain/compliance.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FormField, Select } from '../../components';
import { auditFilterSchema, NO_FILTERS } from './auditFilterSchema';

function useOptions() {
  const { t } = useTranslation('compliance');
  const any = { value: '', label: t('audit.any') };
  const actions = Object.entries(t('actions', { returnObjects: true })).flatMap(
    ([topic, sentences]) =>
      Object.entries(sentences).map(([verb, label]) => ({ value: `${topic}.${verb}`, label })),
  );
  const actors = AUDIT_ACTORS.map((value) => ({ value, label: t(`actors.${value}`) }));
  return { action: [any, ...actions], actor: [any, ...actors] };
}

/** Stays mounted while closed, so that it opens as it was left. */
export function AuditFilters({ isOpen, onApply }) {
  const { t } = useTranslation('compliance');
  const options = useOptions();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(auditFilterSchema),
    defaultValues: NO_FILTERS,
  });
  const apply = handleSubmit((filters) => onApply(filters));
  if (!isOpen) return null;

  function clear() {
    reset();
    onApply({});
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        {Object.keys(options).map((name) => (
          <View key={name} className="min-w-60 flex-1">
            <Controller
              control={control}
              name={name}
              render={({ field }) => (
                <Select
                  label={t(`audit.fields.${name}`)}
                  options={options[name]}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {['from', 'to'].map((name) => (
          <View key={name} className="min-w-36 flex-1">
            <FormField
              control={control}
              name={name}
              label={t(`audit.fields.${name}`)}
              placeholder={t('audit.dateExample')}
              keyboardType="numbers-and-punctuation"
              onSubmitEditing={apply}
            />
          </View>
        ))}
      </View>
      <View className="mt-1 flex-row gap-3">
        <Button
          label={t('audit.reset')}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={clear}
        />
        <Button label={t('audit.apply')} size="small" className="flex-1" onPress={apply} />
      </View>
    </Card>
  );
}
