import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Icon, IconButton, Text, Touchable } from '../../../components';
import { FullScreen } from '../../../components/FullScreen';
import { pageMoved, pageRotated } from '../../../features/Draft';
import { PagePicture } from '../PagePicture';
import { pageName } from './pageName';

function Tool({ icon, label, disabled, onPress }) {
  return (
    <Touchable
      className={`flex-1 items-center gap-1.5 rounded-2xl ${disabled ? 'opacity-40' : ''}`}
      disabled={disabled}
      onPress={onPress}
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-chromeRaised">
        <Icon name={icon} tone="onChrome" />
      </View>
      <Text
        variant="caption"
        tone="onChrome"
        maxFontSizeMultiplier={1.2}
        className="max-w-14 text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

function Tools({ pages, page, onCrop, onDelete }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const movable = pages.filter(({ isCover }) => !isCover);
  const at = movable.indexOf(page);
  const moveTo = (to) => ({
    disabled: !movable[to],
    onPress: () => dispatch(pageMoved({ id: page.id, to })),
  });

  return (
    <View className="flex-row gap-1">
      <Tool icon="arrow-back" label={t('page.earlier')} {...moveTo(at - 1)} />
      <Tool icon="arrow-forward" label={t('page.later')} {...moveTo(at + 1)} />
      <Tool
        icon="refresh-outline"
        label={t('page.rotate')}
        onPress={() => dispatch(pageRotated(page.id))}
      />
      {page.source.size && (
        <Tool
          icon="crop-outline"
          label={t(page.corners ? 'page.corners' : 'page.crop')}
          onPress={() => onCrop(page)}
        />
      )}
      <Tool
        icon="trash-outline"
        label={t('delete')}
        onPress={() => onDelete(page, pages.indexOf(page) + 1)}
      />
    </View>
  );
}

/** One page, large, with everything that can be done to it. `onShow(null)` closes it. */
export function PageCloseUp({ pages, page, onShow, onEditCover, children, ...actions }) {
  const { t } = useTranslation('send');
  const [area, setArea] = useState(null);
  const at = pages.indexOf(page);
  const turnTo = (other) => ({
    tone: 'onChrome',
    disabled: !other,
    onPress: () => onShow(other.id),
  });

  return (
    <FullScreen
      title={t('page.title', { number: at + 1, count: pages.length })}
      onClose={() => onShow(null)}
    >
      <View
        className="mx-4 flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      >
        {area?.height > 0 && (
          <PagePicture isLarge page={page} aspect={area.width / area.height} className="absolute" />
        )}
      </View>
      <View className="w-full max-w-[480px] gap-2 self-center px-2 py-2">
        <View className="flex-row items-center gap-2">
          <IconButton icon="chevron-back" label={t('page.previous')} {...turnTo(pages[at - 1])} />
          <Text variant="label" tone="onChrome" numberOfLines={2} className="flex-1 text-center">
            {pageName(page)}
          </Text>
          <IconButton icon="chevron-forward" label={t('page.next')} {...turnTo(pages[at + 1])} />
        </View>
        <View className="min-h-24">
          {page.isCover ? (
            <View className="items-center gap-2">
              <Button
                label={t('cover.edit')}
                icon="create-outline"
                size="small"
                onPress={onEditCover}
              />
              <Text variant="caption" tone="onChromeMuted" className="text-center">
                {t('page.coverFixed')}
              </Text>
            </View>
          ) : (
            <Tools pages={pages} page={page} {...actions} />
          )}
        </View>
      </View>
      {children}
    </FullScreen>
  );
}
