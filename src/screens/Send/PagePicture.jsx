import { useEffect, useRef } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagePictureQuery } from '../../services/Send/picturesApi';

export const LETTER_ASPECT = 8.5 / 11;

function usePicture({ source, pageIndex, corners }, { isLarge = false, skip = false } = {}) {
  const isOnline = useIsOnline();
  const { currentData, isError, refetch } = usePagePictureQuery(
    { source, pageIndex, corners, isLarge },
    { skip: skip || !source },
  );
  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (isError && isOnline && !wasOnline.current) refetch();
    wasOnline.current = isOnline;
  }, [isError, isOnline, refetch]);
  return currentData;
}

/** A draft page as the user has turned and cropped it, fitted to a box of this `aspect`. */
export function PagePicture({ page, aspect = LETTER_ASPECT, isLarge = false, className = '' }) {
  const thumbnail = usePicture(page);
  const large = usePicture(page, { isLarge, skip: !isLarge });
  const uri = large ?? thumbnail;
  const stretch = page.rotation % 180 ? aspect : 1;

  return (
    <View
      aria-hidden
      className={`w-full items-center justify-center overflow-hidden ${className}`}
      style={{ aspectRatio: aspect }}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={{
            position: 'absolute',
            width: `${100 / stretch}%`,
            height: `${100 * stretch}%`,
            transform: [{ rotate: `${page.rotation}deg` }],
          }}
        />
      ) : (
        <Icon name="document-text-outline" tone="outline" />
      )}
    </View>
  );
}
