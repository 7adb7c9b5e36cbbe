import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { IconBadge } from './Icon';
import { Divider } from './Rules';
import { Text } from './Text';

/** `divided` rules off its children as rows. `inset` is for a card on a sheet or in a card. */
export function Card({ divided = false, inset = false, className = '', children, ...props }) {
  return (
    <View
      className={`rounded-2xl ${inset ? 'bg-canvas' : 'bg-surface'} ${divided ? 'px-4' : 'p-4'} ${className}`}
      {...props}
    >
      {divided
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

/** How a fax or a push stands, above the lines that say which one it is. */
export function OutcomeCard({ icon, tone, title, children }) {
  return (
    <Card className="items-center gap-1 py-5">
      <IconBadge icon={icon} tone={tone} size={68} />
      <Text variant="title" level={2} aria-live="polite" className="mt-1 text-center">
        {title}
      </Text>
      {children}
    </Card>
  );
}

/** A heading, with an optional `action` at its right, above its content. */
export function Section({ title, action, className = '', children }) {
  return (
    <View className={`gap-3 ${className}`}>
      <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="heading" level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
