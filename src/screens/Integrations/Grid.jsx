import { Children, useState } from 'react';
import { View } from 'react-native';

/** Equal cells, as many to a row as fit at `minWidth`. `even` leaves no row part full. */
export function Grid({ minWidth, even = false, children }) {
  const [width, setWidth] = useState(0);
  const cells = Children.toArray(children);
  const suits = (count) => count * minWidth <= width && (!even || cells.length % count === 0);
  const columns = [3, 2].find(suits) ?? 1;
  // A screen that lies under another measures 0 in a browser.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View className={`-m-1.5 flex-row flex-wrap ${width ? '' : 'opacity-0'}`} onLayout={measure}>
      {cells.map((cell) => (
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
