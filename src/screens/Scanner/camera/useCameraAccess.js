import { useCallback, useEffect, useState } from 'react';
import { usePorts } from '../../../context/PortsContext';

/** Asks for the camera. `access` is 'asking', then 'granted', 'denied', 'missing' or 'failed'. */
export function useCameraAccess() {
  const { camera } = usePorts();
  const [access, setAccess] = useState('asking');
  const fail = useCallback(() => setAccess('failed'), []);

  const request = useCallback(() => {
    // A prompt that was dismissed leaves the question open, and the camera off.
    const settle = (answer) => setAccess(answer === 'undetermined' ? 'denied' : answer);
    camera.requestAccess().then(settle, fail);
  }, [camera, fail]);

  useEffect(() => {
    request();
    const update = (answer) => answer !== 'undetermined' && setAccess(answer);
    return camera.watchAccess(() => camera.checkAccess().then(update, fail));
  }, [camera, request, fail]);

  return { access, request, fail };
}
