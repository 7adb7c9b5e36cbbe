import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import { Chip, Icon, IconButton, Text, Touchable } from '../../../components';
import { pageRotated } from '../../../features/Draft';
import { LETTER_ASPECT, PagePicture } from '../PagePicture';
import { pageName } from './pageName';

export function PageTile({ page, number, onEnlarge, onDelete }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  return (
    <View>
      <Sortable.Handle mode={page.isCover ? 'fixed-order' : 'draggable'}>
        <Touchable
          aria-label={t('order.page', { number, name: pageName(page) })}
          className="rounded-lg"
          onPress={() => onEnlarge(page.id)}
        >
          <PagePicture page={page} className="rounded-lg border border-outline/40 bg-paper" />
          <Chip label={number} tone="chrome" className="absolute bottom-1.5 left-1.5" />
        </Touchable>
      </Sortable.Handle>
      <View className="min-h-11 flex-row items-center justify-evenly">
        {page.isCover ? (
          <Chip label={t('order.cover')} icon="lock-closed" />
        ) : (
          <>
            <IconButton
              icon="refresh-outline"
              label={t('order.rotate', { number })}
              size={21}
              tone="muted"
              onPress={() => dispatch(pageRotated(page.id))}
            />
            <IconButton
              icon="trash-outline"
              label={t('order.delete', { number })}
              size={21}
              tone="muted"
              onPress={() => onDelete(page, number)}
            />
          </>
        )}
      </View>
    </View>
  );
}

export function AddTile({ onPress }) {
  const { t } = useTranslation('send');
  return (
    <Sortable.Handle mode="fixed-order">
      <Touchable
        aria-label={t('order.addLabel')}
        className="mb-11 items-center justify-center rounded-lg border border-dashed border-outline hover:bg-canvas"
        style={{ aspectRatio: LETTER_ASPECT }}
        onPress={onPress}
      >
        <Icon name="add" size={28} tone="link" />
        <Text variant="label" tone="link">
          {t('order.add')}
        </Text>
      </Touchable>
    </Sortable.Handle>
  );
}
