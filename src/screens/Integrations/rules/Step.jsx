import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { StepNumber } from '../StepNumber';

export function Step({ number, title, action, error, children }) {
  return (
    <Card role="group" aria-label={title} className="gap-4">
      <View className="flex-row items-center gap-3">
        <StepNumber number={number} />
        <Text variant="heading" level={2} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {error && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {children}
    </Card>
  );
}
