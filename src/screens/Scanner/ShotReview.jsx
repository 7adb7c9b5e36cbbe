import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, toast } from '../../components';
import { addScan } from '../../features/Draft';
import { CornerEditor } from './corners/CornerEditor';

/** A photo just taken, to be cropped and added to the fax or else retaken. */
export function ShotReview({ shot: { photo, found, confident, flaw }, onRetake, onAdded }) {
  const { t } = useTranslation('scanner');
  const dispatch = useDispatch();
  const [isAdding, setIsAdding] = useState(false);

  async function add(corners) {
    setIsAdding(true);
    try {
      await dispatch(addScan({ uri: photo.uri, corners })).unwrap();
      onAdded();
    } catch (error) {
      toast.error(error.message);
      setIsAdding(false);
    }
  }

  return (
    <CornerEditor
      photo={photo}
      initial={confident ? found : null}
      found={found}
      flaw={flaw}
      actions={(corners) => (
        <>
          <Button
            className="flex-1"
            variant={flaw ? 'primary' : 'secondary'}
            label={t('corners.retake')}
            disabled={isAdding}
            onPress={onRetake}
          />
          <Button
            className="flex-1"
            variant={flaw ? 'secondary' : 'primary'}
            label={t(flaw ? 'corners.addAnyway' : 'corners.addPage')}
            busy={isAdding}
            onPress={() => add(corners)}
          />
        </>
      )}
    />
  );
}
