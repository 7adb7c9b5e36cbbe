import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { IconButton } from '../Button';
import { DashedRule } from '../Rules';
import { Text } from '../Text';
import { FrameBody, Page, useColumn } from './FrameBody';
import { BackButton, ScreenStatusBar, TitleBar } from './Headers';

const STEPS = ['documents', 'order', 'recipient'];

function Steps({ step }) {
  const { t } = useTranslation();
  return (
    <View className={`gap-3 pb-4 ${useColumn()}`}>
      <DashedRule />
      <View
        accessible
        role="progressbar"
        aria-label={t('steps.progress', { step, total: STEPS.length })}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={step}
        className="flex-row gap-2.5"
      >
        {STEPS.map((name, index) => (
          <View key={name} className="flex-1 gap-1.5">
            <Text
              variant="caption"
              weight="medium"
              tone={index < step ? 'onChrome' : 'onChromeMuted'}
              numberOfLines={1}
            >
              {t(`steps.${name}`)}
            </Text>
            <View className={`h-2 rounded-full ${index < step ? 'bg-brand' : 'bg-chromeRaised'}`} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The Send flow: a sheet under a charcoal header. `step` is 1 to 3; without it no steps show. */
export function SendFrame({ title, step, onBack, onClose, closeLabel, ...body }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Page ground={isWide ? 'bg-canvas' : 'bg-chrome'} width="full">
      {!isWide && <ScreenStatusBar style="light" />}
      <View
        className={`w-full flex-1 self-center ${isWide ? 'max-w-[880px] p-6' : ''}`}
        style={{ marginTop: insets.top }}
      >
        <View className={`-mb-6 bg-chrome pb-6 ${isWide ? 'rounded-t-3xl' : ''}`}>
          <TitleBar
            title={title}
            tone="onChrome"
            left={<BackButton tone="onChrome" onPress={onBack} />}
            right={
              onClose && (
                <IconButton
                  icon="close"
                  label={closeLabel ?? t('close')}
                  tone="onChrome"
                  onPress={onClose}
                />
              )
            }
          />
          {step && <Steps step={step} />}
        </View>
        <View
          className={`flex-1 overflow-hidden bg-surface ${isWide ? 'rounded-3xl' : 'rounded-t-3xl'}`}
        >
          <FrameBody {...body} />
        </View>
      </View>
    </Page>
  );
}
