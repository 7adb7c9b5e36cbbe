import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SIZE = 48;
const NUDGE = 4;
const MOVES = {
  ArrowUp: { x: 0, y: -NUDGE },
  ArrowDown: { x: 0, y: NUDGE },
  ArrowLeft: { x: -NUDGE, y: 0 },
  ArrowRight: { x: NUDGE, y: 0 },
};

/** One corner, moved by dragging, by the arrow keys, or by a screen reader's actions. */
export function CornerHandle({ name, point, isHeld, onHold, onMove }) {
  const { t } = useTranslation('scanner');
  // From the finger to the corner, so that the corner doesn't jump when it is taken off centre.
  const grip = useRef(null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      grip.current = { x: point.x - absoluteX, y: point.y - absoluteY };
      onHold(true);
    })
    .onUpdate(({ absoluteX, absoluteY }) =>
      onMove({ x: absoluteX + grip.current.x, y: absoluteY + grip.current.y }),
    )
    .onFinalize(() => onHold(false));

  const nudge = (move) => move && onMove({ x: point.x + move.x, y: point.y + move.y });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={t(`corners.names.${name}`)}
        accessibilityActions={Object.keys(MOVES).map((key) => ({
          name: key,
          label: t(`corners.moves.${key}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => nudge(MOVES[nativeEvent.actionName])}
        onKeyDown={({ key }) => nudge(MOVES[key])}
        className="absolute items-center justify-center rounded-full web:cursor-grab"
        style={{ left: point.x - SIZE / 2, top: point.y - SIZE / 2, width: SIZE, height: SIZE }}
      >
        <View className={`rounded-full bg-brand/30 ${isHeld ? 'p-3' : 'p-1.5'}`}>
          <View className="h-5 w-5 rounded-full border-2 border-onBrand bg-brand" />
        </View>
      </View>
    </GestureDetector>
  );
}
