import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { DarkFrame, IconButton } from '../../components';
import { CoveredContext } from '../../context/CoveredContext';
import { selectContentPages } from '../../features/Draft';
import { useLockExcused } from '../../hooks/useLockExcused';
import { CameraProblem } from './camera/CameraProblem';
import { ShutterBar } from './camera/ShutterBar';
import { useCameraAccess } from './camera/useCameraAccess';
import { useShot } from './camera/useShot';
import { Viewfinder } from './camera/Viewfinder';
import { ShotReview } from './ShotReview';

export function Scanner({ navigation }) {
  const { t } = useTranslation('scanner');
  const { access, request, fail } = useCameraAccess();
  const { shot, isShooting, shoot, drop } = useShot();
  const [lens, setLens] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [takenCount, setTakenCount] = useState(0);
  const scans = useSelector(selectContentPages).filter(({ source }) => source.kind === 'scan');
  const isLocked = useContext(CoveredContext);
  const isCameraOn = useIsFocused() && !isLocked && access === 'granted';
  useLockExcused(takenCount);

  // Back from a review returns to the camera. Going anywhere else still goes there.
  usePreventRemove(Boolean(shot), ({ data: { action } }) =>
    action.type === 'GO_BACK' ? drop() : navigation.dispatch(action),
  );

  const close = (
    <IconButton
      icon="close"
      tone="onChrome"
      label={t('close')}
      onPress={() => navigation.goBack()}
    />
  );
  const back = <IconButton icon="chevron-back" tone="onChrome" label={t('back')} onPress={drop} />;
  const torch = (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-outline'}
      tone={isTorchOn ? 'brand' : 'onChrome'}
      label={t(isTorchOn ? 'torchOff' : 'torchOn')}
      disabled={!lens?.hasTorch}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  function countPage() {
    setTakenCount((count) => count + 1);
    drop();
  }

  if (!shot && access !== 'asking' && access !== 'granted') {
    return (
      <DarkFrame title={t('title')} left={close}>
        <CameraProblem problem={access} onRetry={request} />
      </DarkFrame>
    );
  }

  return (
    <DarkFrame
      title={t(shot ? 'corners.title' : 'title')}
      left={shot ? back : close}
      right={!shot && torch}
    >
      <View className="flex-1">
        {/* The camera keeps running under the review, so that it is ready for the next page. */}
        <View
          collapsable={false}
          aria-hidden={Boolean(shot)}
          className="w-full max-w-[760px] flex-1 self-center px-4"
        >
          <View className="flex-1 overflow-hidden rounded-3xl bg-ink">
            {isCameraOn && (
              <Viewfinder
                lens={lens}
                onLens={setLens}
                onError={fail}
                isTorchOn={isTorchOn && !shot}
                isAiming={!shot && !isShooting}
              />
            )}
          </View>
          <View className="h-[18%] min-h-[104px]">
            {!shot && (
              <ShutterBar
                pages={scans.slice(scans.length - takenCount)}
                isReady={Boolean(lens)}
                isShooting={isShooting}
                onShoot={() => shoot(lens)}
              />
            )}
          </View>
        </View>
        {shot && (
          <View className="absolute inset-0 bg-chrome">
            <ShotReview shot={shot} onRetake={drop} onAdded={countPage} />
          </View>
        )}
      </View>
    </DarkFrame>
  );
}
