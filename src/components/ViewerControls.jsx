import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Card } from './Card';
import { ErrorState } from './States';
import { Text } from './Text';

const ZOOMS = [1, 1.5, 2, 3, 4];
export const MAX_ZOOM = ZOOMS.at(-1);

/** Floats over a page viewer: which page is in view, and zoom for those who can't pinch. */
export function ViewerControls({ page, pageCount, zoom, onZoom }) {
  const { t } = useTranslation('send');
  const further = ZOOMS.findLast((step) => step < zoom);
  const closer = ZOOMS.find((step) => step > zoom);
  return (
    <View className="absolute bottom-4 flex-row items-center self-center rounded-full border border-chromeRaised bg-chrome px-1">
      <IconButton
        icon="remove"
        tone="onChrome"
        label={t('viewer.zoomOut')}
        disabled={!further}
        onPress={() => onZoom(further)}
      />
      <Text variant="label" tone="onChrome" className="px-2">
        {t('viewer.position', { page, pageCount })}
      </Text>
      <IconButton
        icon="add"
        tone="onChrome"
        label={t('viewer.zoomIn')}
        disabled={!closer}
        onPress={() => onZoom(closer)}
      />
    </View>
  );
}

export function ViewerFailure({ error, onRetry }) {
  const { t } = useTranslation('send');
  return (
    <Card className="m-4">
      <ErrorState title={t('viewer.failed')} error={error} onRetry={onRetry} />
    </Card>
  );
}
