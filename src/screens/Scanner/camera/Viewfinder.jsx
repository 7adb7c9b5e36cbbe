import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Spinner, Text } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { coveringFrame, pointIn } from '../framing';
import { useSize } from '../useSize';
import { LiveOutline } from './LiveOutline';
import { useLiveOutline } from './useLiveOutline';

const HINT_ICONS = {
  searching: { name: 'scan-outline', tone: 'onChrome' },
  dark: { name: 'bulb-outline', tone: 'onChrome' },
  tooClose: { name: 'contract-outline', tone: 'onChrome' },
  tooFar: { name: 'expand-outline', tone: 'brand' },
  found: { name: 'checkmark-circle', tone: 'brand' },
};

function Hint({ hint }) {
  const { t } = useTranslation('scanner');
  return (
    <View role="status" aria-live="polite" className="absolute inset-x-3 top-4 items-center">
      <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-chrome py-2 pl-3 pr-4">
        <Icon size={17} {...HINT_ICONS[hint]} />
        <Text variant="label" tone="onChrome" className="shrink">
          {t(`hints.${hint}`)}
        </Text>
      </View>
    </View>
  );
}

/** The camera's preview. It reports its `lens` once started, and null when it closes. */
export function Viewfinder({ lens, onLens, onError, isTorchOn, isAiming }) {
  const { t } = useTranslation('scanner');
  const { camera } = usePorts();
  const [size, onLayout] = useSize();
  const { hint, corners, picture } = useLiveOutline(isAiming ? lens : null);
  useEffect(() => () => onLens(null), [onLens]);

  return (
    <View className="flex-1" onLayout={onLayout}>
      <camera.Preview isTorchOn={isTorchOn} onReady={onLens} onError={onError} />
      {corners && size && (
        <LiveOutline
          points={corners.map((corner) => pointIn(coveringFrame(picture, size), corner))}
        />
      )}
      {lens && isAiming && <Hint hint={hint} />}
      {!lens && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner tone="brand" size="large" label={t('starting')} />
        </View>
      )}
    </View>
  );
}
