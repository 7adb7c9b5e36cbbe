import { columnFits, rowFieldsOf, suggestColumns } from '@faxwren/domain/integrations/columns.js';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Select, Text, TextButton } from '../../../components';
import { useToolColumnsQuery } from '../../../services/Integrations/connectionsApi';
import { Grid } from '../Grid';
import { Step } from './Step';

function ColumnSelect({ field, chosen, free, error, onChange }) {
  const { t } = useTranslation('integrations');
  const isRequired = field === 'marker' || field === 'pdf';
  const fitting = free
    .filter((column) => columnFits(field, column))
    .map(({ id, label }) => ({ id, label }));
  const isGone = chosen && !fitting.some(({ id }) => id === chosen.id);
  return (
    <Select
      label={t(`editor.fields.${field}`)}
      hint={field === 'marker' && t('editor.markerHint')}
      error={isGone ? t('editor.gone', { name: chosen.label }) : error}
      options={[
        ...(isRequired ? [] : [{ value: null, label: t('editor.leaveOut') }]),
        ...fitting.map(({ id, label }) => ({ value: id, label })),
      ]}
      value={chosen?.id}
      placeholder={isRequired || isGone ? undefined : t('editor.leaveOut')}
      onChange={(value) => onChange(fitting.find(({ id }) => id === value) ?? null)}
    />
  );
}

export function Columns({ control, connection: { id: connectionId, tool } }) {
  const { t } = useTranslation('integrations');
  const [destination, include] = useWatch({ control, name: ['destination', 'include'] });
  const {
    field: { value: mapping, onChange },
    fieldState,
  } = useController({ control, name: 'columns' });
  const isPlaced = TOOLS[tool].pickers.every(({ key }) => destination[key]);
  const query = useToolColumnsQuery({ connectionId, destination }, { skip: !isPlaced });
  const columns = query.currentData?.columns;

  const fields = rowFieldsOf({ tool, include });
  const freeFor = (field) =>
    (columns ?? []).filter(
      ({ id }) => !fields.some((other) => other !== field && mapping[other]?.id === id),
    );
  const suggested = suggestColumns(
    fields.filter((field) => mapping[field] === undefined),
    freeFor(),
  );

  useEffect(() => {
    if (Object.keys(suggested).length > 0) onChange({ ...mapping, ...suggested });
  }, [suggested, mapping, onChange]);

  return (
    <Step
      number={4}
      title={t('editor.columns')}
      error={query.error?.message ?? fieldState.error?.message}
      action={
        isPlaced && (
          <TextButton
            icon="refresh"
            label={t('editor.reload')}
            className="-my-2"
            busy={query.isFetching}
            onPress={query.refetch}
          />
        )
      }
    >
      {!isPlaced && (
        <Text variant="small" tone="muted">
          {t('editor.columnsFirst')}
        </Text>
      )}
      {columns && (
        <Grid minWidth={200}>
          {fields.map((field) => (
            <ColumnSelect
              key={field}
              field={field}
              chosen={mapping[field]}
              free={freeFor(field)}
              error={fieldState.error?.[field]?.message}
              onChange={(column) => onChange({ ...mapping, [field]: column })}
            />
          ))}
        </Grid>
      )}
    </Step>
  );
}
