import { useCallback, useDeferredValue, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import { Text, useColumn } from '../../../components';
import { pageMoved } from '../../../features/Draft';
import { AddTile, PageTile } from './PageTile';

const ADD_TILE = { id: 'add' };
const ROOMY_WINDOW = 600;
const FIRST_SCREEN_TILES = 15;

export function PageGrid({ pages, onEnlarge, onDelete, onAdd }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const column = useColumn();
  const isRoomy = useWindowDimensions().width >= ROOMY_WINDOW;
  const scrollRef = useAnimatedRef();
  // The first screen of a long fax shows at once, and the rest follows in the background.
  const mostTiles = useDeferredValue(Infinity, FIRST_SCREEN_TILES);
  const tiles = useMemo(() => [...pages, ADD_TILE].slice(0, mostTiles), [pages, mostTiles]);
  const coverCount = pages[0].isCover ? 1 : 0;

  // In a browser, letting go of a dragged page also clicks it.
  const draggedId = useRef(null);
  const enlarge = useCallback((id) => id !== draggedId.current && onEnlarge(id), [onEnlarge]);

  const renderTile = useCallback(
    ({ item, index }) =>
      item === ADD_TILE ? (
        <AddTile onPress={onAdd} />
      ) : (
        <PageTile page={item} number={index + 1} onEnlarge={enlarge} onDelete={onDelete} />
      ),
    [enlarge, onAdd, onDelete],
  );

  return (
    <Animated.ScrollView ref={scrollRef}>
      <View className={`select-none gap-3 pt-4 ${column}`}>
        <Text variant="small" tone="muted">
          {t('order.hint')}
        </Text>
        <Sortable.Grid
          customHandle
          columns={isRoomy ? 5 : 3}
          columnGap={12}
          rowGap={4}
          data={tiles}
          renderItem={renderTile}
          scrollableRef={scrollRef}
          inactiveItemOpacity={0.8}
          onDragStart={({ key }) => (draggedId.current = key)}
          onDragEnd={({ key, toIndex }) =>
            dispatch(pageMoved({ id: key, to: toIndex - coverCount }))
          }
          onActiveItemDropped={() => (draggedId.current = null)}
        />
      </View>
    </Animated.ScrollView>
  );
}
