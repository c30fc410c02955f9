import { useEffect, useRef } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { Place } from '@/core/contract';
import { fitScale, offsetIn, placeFrame, uprightFrame, type Size } from '@/core/photoFrame';
import type { ScanImage } from '@/core/scan';

import { PhotoWindow } from './PhotoWindow';

const MOST_ZOOM = 10;
const CONTEXT_MARGIN = 1;

interface Props {
  image: ScanImage;
  lines: Place[];
  /** Where it opens zoomed in. */
  place?: Place;
  stage: Size;
}

export function ZoomablePhoto({ image, lines, place, stage }: Props) {
  const zoomer = useRef<ResumableZoomRefType>(null);
  const frame = uprightFrame(lines, image);
  const fit = fitScale(frame, stage);
  const target = place?.image === image.order ? placeFrame(place, image, CONTEXT_MARGIN) : frame;
  const zoom = Math.min(MOST_ZOOM, Math.max(1, fitScale(target, stage) / fit));
  const [x, y] = offsetIn(frame, target.centre);

  useEffect(() => {
    // The library clamps a transform to sizes that it measures only after the first layout.
    let request = requestAnimationFrame(function zoomOnceMeasured() {
      const state = zoomer.current?.getState();
      if (state && state.childSize.width > 1 && state.containerSize.width > 1) {
        const [translateX, translateY] = [-x * fit * zoom, -y * fit * zoom];
        zoomer.current?.setTransformState({ scale: zoom, translateX, translateY });
      } else {
        request = requestAnimationFrame(zoomOnceMeasured);
      }
    });
    return () => cancelAnimationFrame(request);
  }, [x, y, fit, zoom]);

  return (
    <ResumableZoom ref={zoomer} maxScale={Math.max(zoom, MOST_ZOOM / 2)} extendGestures>
      <PhotoWindow
        image={image}
        frame={frame}
        box={{ width: frame.width * fit, height: frame.height * fit }}
        outline={place}
        outlineWidth={Math.max(1, 2 / zoom)}
      />
    </ResumableZoom>
  );
}
