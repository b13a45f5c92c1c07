import { computeShare } from './arrays';
import { findStrength, findVintage } from './figures';
import type { Fragment } from './readFragments';
import { analyzeWording, splitDescription, type Wording } from './wording';

export interface Cell extends Fragment, Wording {
  /** The tasting note that followed the name on the same line. */
  description?: string;
  hasStrength: boolean;
  /** Has a vintage or a strength, which a drink states once. */
  isDated: boolean;
}

const MAX_LOWERCASE_SHARE = 0.7;

/** Adds to each fragment what its words say. */
export function describeCells(fragments: Fragment[]): Cell[] {
  const lowercaseShare = computeShare(fragments, ({ text }) => text === text.toLowerCase());
  const isPageCased = lowercaseShare < MAX_LOWERCASE_SHARE;
  return fragments.map((fragment) => {
    const { text, description } = splitDescription(fragment.text, isPageCased);
    const wording = analyzeWording(text, isPageCased);
    const hasStrength = Boolean(fragment.strength ?? findStrength(text));
    const isDated = hasStrength || Boolean(fragment.vintage ?? findVintage(text));
    return { ...fragment, ...wording, text, description, hasStrength, isDated };
  });
}
