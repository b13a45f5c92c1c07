/** A rectangle in pixels of the upright image, with the origin at the top left. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  frame: Frame;
}

/** The OCR result for one photo. `lines` are in no particular order. */
export interface RecognizedPage {
  width: number;
  height: number;
  lines: RecognizedLine[];
}

/** Returns the smallest frame that contains both `first` and `second`. */
export function joinFrames(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}
