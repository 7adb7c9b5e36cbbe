import { Children, useState } from 'react';
import { View } from 'react-native';

/** Equal cells, as many to a row as fit at `minWidth`. */
export function Grid({ minWidth = 290, maxColumns = 3, children }) {
  const [width, setWidth] = useState(0);
  const columns = Math.min(Math.max(Math.floor(width / minWidth), 1), maxColumns);
  // A screen that lies under another measures 0 in a browser.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View className={`-m-1.5 flex-row flex-wrap ${width ? '' : 'opacity-0'}`} onLayout={measure}>
      {Children.toArray(children).map((cell) => (
        <View
          key={cell.key}
          className="p-1.5"
          style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}
