import { View } from 'react-native';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }) {
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-sunken"
    >
      <View className="h-full rounded-full bg-link" style={{ width: `${percent}%` }} />
    </View>
  );
}
