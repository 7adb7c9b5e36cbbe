import { View } from 'react-native';
import { SettingRow, Text } from '../../components';
import { formatWhen, joinDetails } from '../../utils/format';
import { describeLedgerRow } from './describeLedgerRow';

export function LedgerRow({ row }) {
  const { changes, note, ...look } = describeLedgerRow(row);
  return (
    <SettingRow
      {...look}
      subtitle={joinDetails(formatWhen(row.at), note)}
      trailing={
        <View className="items-end">
          {changes.map((change) => (
            <Text key={change} variant="label" tone={look.tone === 'success' ? 'success' : 'text'}>
              {change}
            </Text>
          ))}
        </View>
      }
    />
  );
}
