import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { examinePhoto } from '../examinePhoto';

/** The photo under review. Its file lasts until it is dropped or the scanner closes. */
export function useShot() {
  const { t } = useTranslation('scanner');
  const { files, images } = usePorts();
  const [shot, setShot] = useState(null);
  const [isShooting, setIsShooting] = useState(false);
  // A promise, so that a photo which arrives after the scanner has closed is removed too.
  const file = useRef(null);

  const drop = useCallback(() => {
    file.current?.then(files.removeTemporary).catch(() => {});
    file.current = null;
    setShot(null);
  }, [files]);
  useEffect(() => drop, [drop]);

  async function shoot(lens) {
    if (file.current) return;
    setIsShooting(true);
    try {
      file.current = lens.shoot();
      setShot(await examinePhoto(images, await file.current));
    } catch {
      if (file.current) toast.error(t('shotFailed'));
      drop();
    } finally {
      setIsShooting(false);
    }
  }

  return { shot, isShooting, shoot, drop };
}
