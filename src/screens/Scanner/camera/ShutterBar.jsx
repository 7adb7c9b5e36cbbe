import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner, Text, TextButton, Touchable } from '../../../components';
import { PagePicture } from '../../Send/PagePicture';

function TakenPages({ pages }) {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  const last = pages.at(-1);
  return (
    <Touchable
      aria-label={t('taken', { count: pages.length })}
      className="w-12"
      onPress={() => navigation.navigate('ScanCorners', { pageId: last.id })}
    >
      {pages.length > 1 && (
        <View className="absolute inset-0 -rotate-6 rounded-md bg-onChromeMuted" />
      )}
      <PagePicture page={last} className="rounded-md bg-paper" />
      <View className="absolute -right-2.5 -top-2.5 min-w-6 items-center rounded-full border-2 border-chrome bg-brand px-1 py-px">
        <Text variant="caption" weight="bold" tone="onBrand">
          {pages.length}
        </Text>
      </View>
    </Touchable>
  );
}

export function ShutterBar({ pages, isReady, isShooting, onShoot }) {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  return (
    <View className="flex-1 flex-row items-center px-3">
      <View className="flex-1 items-start">{pages.length > 0 && <TakenPages pages={pages} />}</View>
      <Touchable
        aria-label={t('shutter')}
        aria-busy={isShooting}
        className={`h-20 w-20 rounded-full border-[3px] border-onChrome p-1 ${isReady ? '' : 'opacity-40'}`}
        disabled={!isReady || isShooting}
        onPress={onShoot}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-brand">
          {isShooting && <Spinner tone="onBrand" aria-hidden />}
        </View>
      </Touchable>
      <View className="flex-1 items-end">
        {pages.length > 0 && (
          <TextButton label={t('done')} tone="brand" onPress={() => navigation.goBack()} />
        )}
      </View>
    </View>
  );
}
