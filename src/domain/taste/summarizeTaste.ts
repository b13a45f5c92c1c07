import type { TasteProfile } from './computeTasteProfile';
import { formatFeatureLabel } from './formatFeatureLabel';
import { isRepeated } from './selectHighlights';

/** Describes `profile` in one sentence, which claims a habit only for what was logged twice. */
export function summarizeTaste({ highlights }: TasteProfile): string {
  const labels = highlights.map(({ label }) => formatFeatureLabel(label));
  const lastLabel = labels.pop();
  if (lastLabel === undefined) return 'Your taste is still taking shape.';
  const list = labels.length === 0 ? lastLabel : `${labels.join(', ')} and ${lastLabel}`;
  return highlights.every(isRepeated)
    ? `You keep coming back to ${list}.`
    : `So far you’ve enjoyed ${list}.`;
}
