import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Select, TextButton } from '../../../components';
import { useToolChoicesQuery } from '../../../services/Integrations/connectionsApi';
import { aboutTool } from '../wording';

/** One of the tool's own lists, such as its projects. */
export function Picker({
  connection,
  picker: { key, after, optional },
  destination,
  error,
  onChange,
}) {
  const { t } = useTranslation('integrations');
  const isWaiting = Boolean(after) && !destination[after];
  const query = useToolChoicesQuery(
    {
      connectionId: connection.id,
      picker: key,
      destination: after ? { [after]: destination[after] } : {},
    },
    { skip: isWaiting },
  );
  const listed = query.currentData?.choices;
  const chosen = destination[key];
  const choices = listed ?? (chosen ? [chosen] : []);
  const isEmpty = listed?.length === 0;
  const isGone = chosen && !query.isFetching && !choices.some(({ id }) => id === chosen.id);

  const onlyChoice = !optional && !chosen && listed?.length === 1 && listed[0];
  useEffect(() => {
    if (onlyChoice) onChange(onlyChoice);
  }, [onlyChoice, onChange]);

  return (
    <View>
      <Select
        label={t(`editor.pickers.${key}`)}
        hint={
          isEmpty
            ? t('editor.emptyList', aboutTool(connection))
            : t(`editor.pickerHints.${key}`, '')
        }
        error={query.error?.message ?? (isGone ? t('editor.gone', { name: chosen.label }) : error)}
        options={[
          ...(optional ? [{ value: null, label: t('editor.none') }] : []),
          ...choices.map(({ id, label }) => ({ value: id, label })),
        ]}
        value={chosen?.id ?? null}
        busy={query.isFetching}
        disabled={isWaiting}
        onChange={(value) =>
          value !== (chosen?.id ?? null) && onChange(choices.find(({ id }) => id === value))
        }
      />
      {(query.isError || isEmpty) && (
        <TextButton
          icon="refresh"
          label={t('editor.reload')}
          className="self-start"
          onPress={query.refetch}
        />
      )}
    </View>
  );
}
