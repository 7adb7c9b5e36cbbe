import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Text, TextButton, Touchable } from '../../../components';
import { formatWhen, joinDetails } from '../../../utils/format';
import { useIsRoomy } from '../useIsRoomy';
import { destinationOf, faxOf, named, resultOf } from '../wording';
import { useNextStep } from './useNextStep';

const CELLS = { time: 'w-24', fax: 'flex-[2]', destination: 'flex-[3]', result: 'flex-[2]' };

export function PushHeadings() {
  const { t } = useTranslation('integrations');
  return (
    <View aria-hidden className="mr-20 flex-row gap-3 py-3">
      {Object.entries(CELLS).map(([name, className]) => (
        <Text key={name} variant="caption" tone="muted" className={className}>
          {t(`pushes.headings.${name}`)}
        </Text>
      ))}
    </View>
  );
}

export function ResultChip({ push }) {
  const { label, tone } = resultOf(push);
  return <Chip label={label} tone={tone} className="max-w-full self-start" />;
}

function TableCells({ push }) {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="small" tone="muted" className={CELLS.time}>
        {formatWhen(push.createdAt)}
      </Text>
      <Text variant="small" className={CELLS.fax}>
        {faxOf(push)}
      </Text>
      <Text variant="small" numberOfLines={1} className={CELLS.destination}>
        {destinationOf(push)}
      </Text>
      <View className={CELLS.result}>
        <ResultChip push={push} />
      </View>
    </View>
  );
}

function StackedCells({ push }) {
  return (
    <View className="gap-1">
      <Text variant="strong" numberOfLines={1}>
        {destinationOf(push)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <ResultChip push={push} />
        <Text variant="caption" tone="muted">
          {joinDetails(faxOf(push), formatWhen(push.createdAt))}
        </Text>
      </View>
    </View>
  );
}

export function PushRow({ push }) {
  const navigation = useNavigation();
  const Cells = useIsRoomy() ? TableCells : StackedCells;
  const next = useNextStep(push);
  return (
    <View className="flex-row items-center">
      <Touchable
        className="-ml-2 min-h-11 flex-1 justify-center rounded-xl py-3 pl-2 hover:bg-canvas"
        onPress={() => navigation.navigate('PushDetail', { pushId: push.id })}
      >
        <Cells push={push} />
      </Touchable>
      <View className={`items-end ${Cells === TableCells ? 'w-20' : 'pl-2'}`}>
        {next && (
          <TextButton
            label={next.short}
            aria-label={named(next.short, destinationOf(push))}
            busy={next.busy}
            onPress={next.onPress}
          />
        )}
      </View>
    </View>
  );
}
