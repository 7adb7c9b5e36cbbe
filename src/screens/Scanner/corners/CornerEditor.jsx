import { WHOLE_PHOTO } from '@faxwren/domain/scan/geometry.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Notice, Text, TextButton, ThemeScope } from '../../../components';
import { reachOf } from '../framing';
import { useSize } from '../useSize';
import { CornerStage } from './CornerStage';

/**
 * Crops a photo to its page, starting from `initial` corners, or null for the whole photo. `found`
 * is the detector's guess. `actions(corners)` draws the buttons that finish.
 */
export function CornerEditor({ photo, initial, found, flaw, actions }) {
  const { t } = useTranslation('scanner');
  const [view, onLayout] = useSize();
  const [corners, setCorners] = useState(initial);

  return (
    <ThemeScope scheme="dark">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-64 flex-1 select-none" onLayout={onLayout}>
          {view && (
            <CornerStage
              photo={photo}
              view={view}
              reach={reachOf([...(initial ?? []), ...(found ?? [])])}
              corners={corners ?? WHOLE_PHOTO}
              onChange={setCorners}
            />
          )}
        </View>
        <View className="w-full max-w-[480px] gap-2 self-center px-4 pb-4">
          {flaw && <Notice tone="warning" message={t(`warnings.${flaw}`)} />}
          {!initial && <Notice message={t('warnings.unsure')} />}
          {initial && !flaw && (
            <Text variant="small" tone="onChromeMuted" className="text-center">
              {t('corners.help')}
            </Text>
          )}
          <View className="flex-row gap-3">
            <TextButton
              className="flex-1"
              icon="scan-outline"
              label={t('corners.fitPage')}
              disabled={!found}
              onPress={() => setCorners(found)}
            />
            <TextButton
              className="flex-1"
              icon="expand-outline"
              label={t('corners.wholePhoto')}
              onPress={() => setCorners(null)}
            />
          </View>
          <View className="flex-row gap-3">{actions(corners)}</View>
        </View>
      </ScrollView>
    </ThemeScope>
  );
}
