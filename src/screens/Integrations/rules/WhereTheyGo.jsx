import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceCard, ChoiceGroup, Labelled, Select } from '../../../components';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import { useCreateToolLogMutation } from '../../../services/Integrations/connectionsApi';
import { joinDetails } from '../../../utils/format';
import { Grid } from '../Grid';
import { aboutTool } from '../wording';
import { Picker } from './Picker';
import { Step } from './Step';
import { useMaySeeDetails } from './useShared';

function ContactOptions({ control, connection }) {
  const { t } = useTranslation('integrations');
  const { field: record } = useController({ control, name: 'record' });
  const { field: unmatched } = useController({ control, name: 'unmatched' });
  const hint = t(
    useMaySeeDetails(connection) ? 'editor.lookup' : 'editor.noLookup',
    aboutTool(connection),
  );

  return (
    <>
      <Labelled label={t('editor.record')} hint={hint}>
        <ChoiceGroup label={t('editor.record')}>
          <Grid even minWidth={240}>
            {TOOLS[connection.tool].records.map((kind) => (
              <ChoiceCard
                key={kind}
                title={t(`editor.records.${kind}`)}
                subtitle={t(`editor.recordHints.${kind}`)}
                selected={record.value === kind}
                onPress={() => record.onChange(kind)}
              />
            ))}
          </Grid>
        </ChoiceGroup>
      </Labelled>
      <Select
        label={t('editor.unmatched')}
        options={['task', 'skip'].map((value) => ({
          value,
          label: t(`editor.unmatchedOptions.${value}`),
        }))}
        value={unmatched.value}
        onChange={unmatched.onChange}
      />
    </>
  );
}

/** `connections` are those that the rule may still switch between. */
export function WhereTheyGo({ control, connection, connections, onConnection, onMove }) {
  const { t } = useTranslation('integrations');
  const { field: destination, fieldState } = useController({ control, name: 'destination' });
  const [createLog, log] = useToastedMutation(useCreateToolLogMutation());
  const { kind, pickers, createsLog } = TOOLS[connection.tool];

  function moveTo(place) {
    destination.onChange(place);
    onMove();
  }

  /** A new choice clears whatever was chosen inside the old one. */
  function choose(key, choice) {
    const chosen = { ...destination.value, [key]: choice };
    const kept = pickers.filter((picker) => chosen[picker.key] && picker.after !== key);
    moveTo(Object.fromEntries(kept.map((picker) => [picker.key, chosen[picker.key]])));
  }

  async function startLog() {
    const { data } = await createLog({ connectionId: connection.id });
    if (data) moveTo(data.destination);
  }

  return (
    <Step number={2} title={t('editor.where')}>
      <Select
        label={t('editor.tool')}
        options={connections.map(({ id, tool, label }) => ({
          value: id,
          label: joinDetails(TOOLS[tool].name, label),
        }))}
        value={connection.id}
        onChange={(id) =>
          id !== connection.id && onConnection(connections.find((each) => each.id === id))
        }
      />
      {kind === 'crm' && <ContactOptions control={control} connection={connection} />}
      {createsLog && (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('editor.createLog')}
          className="self-start"
          busy={log.isLoading}
          onPress={startLog}
        />
      )}
      {pickers.map((picker) => (
        <Picker
          key={`${connection.id}/${picker.key}`}
          connection={connection}
          picker={picker}
          destination={destination.value}
          error={fieldState.error?.[picker.key]?.message}
          onChange={(choice) => choose(picker.key, choice)}
        />
      ))}
    </Step>
  );
}
