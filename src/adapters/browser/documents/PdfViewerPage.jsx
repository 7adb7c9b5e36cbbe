import { useEffect, useRef, useState } from 'react';

// Drawn at no less than twice its size, so that a fax's fine dots average into smooth type.
const MIN_PIXEL_RATIO = 2;

/** One page of the viewer. It holds a canvas only while it is in or near the view. */
export function PdfViewerPage({ page, drawPage, width, rotation, margin, label, onFailure }) {
  const holder = useRef(null);
  const [isNear, setNear] = useState(false);
  const shape = page.getViewport({ scale: 1, rotation: page.rotate + rotation });

  useEffect(() => {
    const observer = new IntersectionObserver((seen) => setNear(seen.at(-1).isIntersecting), {
      root: holder.current.parentElement,
      rootMargin: '100% 0px',
    });
    observer.observe(holder.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const element = holder.current;
    if (!isNear) return element.replaceChildren();

    let isCurrent = true;
    const pixelRatio = Math.max(MIN_PIXEL_RATIO, window.devicePixelRatio);
    drawPage(page, { width: width * pixelRatio, rotation }).then(
      (canvas) => {
        canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
        if (isCurrent) element.replaceChildren(canvas);
      },
      // Closing the document cancels its drawing, which is no failure.
      () => isCurrent && onFailure(),
    );
    return () => {
      isCurrent = false;
    };
  }, [page, drawPage, width, rotation, isNear, onFailure]);

  return (
    <div
      ref={holder}
      role="img"
      aria-label={label}
      style={{
        position: 'relative',
        width,
        aspectRatio: shape.width / shape.height,
        margin: `${margin}px auto`,
        background: 'white',
        boxShadow: '0 1px 4px rgb(0 0 0 / 0.2)',
      }}
    />
  );
}
