import type { Frame } from '../../../domain/recognizedPage';

interface Size {
  width: number;
  height: number;
}

/** Maps a pixel of the photo to the viewport: `left + x * scale`, `top + y * scale`. */
export interface PhotoTransform {
  scale: number;
  left: number;
  top: number;
}

const FRAME_WIDTH_SHARE = 0.88;
const MAX_ZOOM = 2.5;

/** Centers `focus` in the viewport, without exposing an edge of content that could fill it. */
function computeOffset(viewportLength: number, contentLength: number, focus: number): number {
  const spareLength = viewportLength - contentLength;
  if (spareLength >= 0) return spareLength / 2;
  return Math.min(0, Math.max(spareLength, viewportLength / 2 - focus));
}

/** Fills the viewport's width with `photo`, and zooms in on `frame` if there is one. */
export function computePhotoTransform(viewport: Size, photo: Size, frame?: Frame): PhotoTransform {
  const focus = frame ?? { left: 0, top: 0, width: photo.width, height: photo.height / 2 };
  const minScale = viewport.width / photo.width;
  const frameScale = (viewport.width * FRAME_WIDTH_SHARE) / focus.width;
  const scale = Math.min(Math.max(frameScale, minScale), minScale * MAX_ZOOM);
  return {
    scale,
    left: computeOffset(
      viewport.width,
      photo.width * scale,
      (focus.left + focus.width / 2) * scale,
    ),
    top: computeOffset(
      viewport.height,
      photo.height * scale,
      (focus.top + focus.height / 2) * scale,
    ),
  };
}
