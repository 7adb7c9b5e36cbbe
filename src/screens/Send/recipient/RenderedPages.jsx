import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { Chip, Notice, Spinner, Text, Touchable } from '../../../components';
import { useRenderingPicturesQuery } from '../../../services/Send/renderingsApi';

const WARNINGS = ['blank', 'dark'];

function PageWarning({ warning, pages }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const numbers = pages.flatMap((page, at) => (page.warning === warning ? [at + 1] : []));
  if (numbers.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t(`preview.${warning}`, { count: numbers.length, pages: numbers.join(', ') })}
      action={{ label: t('preview.changePages'), onPress: () => navigation.popTo('SendOrder') }}
    />
  );
}

export function RenderedPages({ rendering, onEnlarge }) {
  const { t } = useTranslation('send');
  const {
    currentData: pictures,
    error,
    isFetching,
    refetch,
  } = useRenderingPicturesQuery(rendering.id);

  return (
    <View className="gap-3">
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
        {rendering.pages.map(({ warning }, at) => (
          <Touchable
            key={at}
            aria-label={t('preview.enlargePage', { number: at + 1 })}
            className={`h-[134px] w-[104px] justify-center overflow-hidden rounded-lg bg-paper ${warning ? 'border-2 border-warning' : 'border border-outline/40'}`}
            onPress={() => onEnlarge(at + 1)}
          >
            {pictures && (
              <Image source={{ uri: pictures[at] }} resizeMode="contain" className="flex-1" />
            )}
            {isFetching && <Spinner tone="outline" aria-hidden />}
            <Chip
              label={at + 1}
              tone={warning ? 'warning' : 'chrome'}
              className="absolute bottom-1 left-1"
            />
          </Touchable>
        ))}
      </ScrollView>
      <Text variant="caption" tone="muted" className="-mt-1">
        {t('preview.header')}
      </Text>
      {error && !isFetching && (
        <Notice
          tone="danger"
          message={error.message}
          action={{ label: t('tryAgain'), onPress: refetch }}
        />
      )}
      {WARNINGS.map((warning) => (
        <PageWarning key={warning} warning={warning} pages={rendering.pages} />
      ))}
    </View>
  );
}
