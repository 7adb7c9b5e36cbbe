import { PUSH_EVENTS } from '@faxwren/domain/integrations/rules.js';
import { CATEGORIES } from '@faxwren/domain/triage.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, FormField, Labelled, Pill } from '../../../components';
import { Grid } from '../Grid';
import { toggled } from './ruleForm';
import { Step } from './Step';

export function WhichFaxes({ control }) {
  const { t } = useTranslation('integrations');
  const { field: events, fieldState } = useController({ control, name: 'events' });
  const { field: categories } = useController({ control, name: 'categories' });

  return (
    <Step number={1} title={t('editor.when')} error={fieldState.error?.message}>
      <Grid even minWidth={195}>
        {PUSH_EVENTS.map((event) => (
          <Checkbox
            key={event}
            label={t(`events.${event}`)}
            hint={t(`editor.eventHints.${event}`)}
            value={events.value.includes(event)}
            onChange={() => events.onChange(toggled(events.value, event))}
          />
        ))}
      </Grid>
      {events.value.includes('received') && (
        <Labelled label={t('editor.categories')}>
          <View
            role="group"
            aria-label={t('editor.categories')}
            className="flex-row flex-wrap gap-x-2 rounded-3xl bg-canvas px-2.5 py-1.5"
          >
            <Pill
              role="checkbox"
              label={t('editor.anyCategory')}
              selected={categories.value.length === 0}
              onPress={() => categories.onChange([])}
            />
            {CATEGORIES.map((category) => (
              <Pill
                key={category}
                role="checkbox"
                label={t(`inbox:categories.${category}`)}
                selected={categories.value.includes(category)}
                onPress={() => categories.onChange(toggled(categories.value, category))}
              />
            ))}
          </View>
        </Labelled>
      )}
      <FormField
        control={control}
        name="numbers"
        label={t('editor.numbers')}
        placeholder={t('editor.numbersPlaceholder')}
        hint={t('editor.numbersHint')}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        autoCorrect={false}
      />
    </Step>
  );
}
