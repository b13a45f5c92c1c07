import { useState, type PointerEvent, type ReactElement } from 'react';
import { joinFrames, type Frame } from '../../src/domain/recognizedPage';

const DISPLAY_SIZE = 260;

interface CropAreaProps {
  imageUrl: string;
  image: ImageBitmap;
  /** Receives the dragged rectangle, in pixels of `image`. */
  onChange: (frame: Frame) => void;
}

export function CropArea({ imageUrl, image, onChange }: CropAreaProps): ReactElement {
  const scale = DISPLAY_SIZE / Math.max(image.width, image.height);
  const [drag, setDrag] = useState<{ start: Frame; frame: Frame }>();

  function handlePointer({ type, buttons, nativeEvent }: PointerEvent): void {
    if (buttons === 0) return;
    const { offsetX, offsetY } = nativeEvent;
    const point = { left: offsetX / scale, top: offsetY / scale, width: 1, height: 1 };
    const start = type === 'pointermove' && drag ? drag.start : point;
    setDrag({ start, frame: joinFrames(start, point) });
    onChange(joinFrames(start, point));
  }

  return (
    <svg
      aria-label="Crop area"
      width={image.width * scale}
      viewBox={`0 0 ${image.width} ${image.height}`}
      onPointerDown={handlePointer}
      onPointerMove={handlePointer}
      style={{ alignSelf: 'center', cursor: 'crosshair', touchAction: 'none' }}
    >
      <image href={imageUrl} pointerEvents="none" />
      {drag && (
        <rect
          x={drag.frame.left}
          y={drag.frame.top}
          width={drag.frame.width}
          height={drag.frame.height}
          fill="#7B1E3A55"
          pointerEvents="none"
        />
      )}
    </svg>
  );
}
