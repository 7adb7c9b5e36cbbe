import { followPage } from '@faxwren/domain/scan/corners.js';
import { PREVIEW_SIDE, glimpsePage } from '@faxwren/domain/scan/findPage.js';
import { aimingHint } from '@faxwren/domain/scan/quality.js';
import { useEffect, useState } from 'react';

// Detection shares a thread with the buttons, so it rests between frames.
const REST_MS = 180;
const NOTHING_YET = { hint: 'searching', corners: null };

/** Watches through `lens`, while there is one, and gives `{hint, corners, picture}`. */
export function useLiveOutline(lens) {
  const [sight, setSight] = useState(NOTHING_YET);

  useEffect(() => {
    if (!lens) return undefined;
    let isWatching = true;
    let outline = null;
    let timer;

    function show({ frame, isTurned }) {
      const page = glimpsePage(frame);
      outline = followPage(outline, page.confident ? page.corners : null);
      setSight({
        hint: aimingHint(frame, outline?.corners),
        corners: isTurned ? null : outline?.corners,
        picture: { width: frame.width, height: frame.height },
      });
    }

    async function look() {
      // A camera drops frames while it starts or refocuses, and the next one will do.
      const glimpse = await lens.peek(PREVIEW_SIDE).catch(() => null);
      if (!isWatching) return;
      if (glimpse) show(glimpse);
      timer = setTimeout(look, REST_MS);
    }

    look();
    return () => {
      isWatching = false;
      clearTimeout(timer);
      setSight(NOTHING_YET);
    };
  }, [lens]);

  return sight;
}
