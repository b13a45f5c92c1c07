import type { LiquidColor } from '../../drink';

/** A display name, then its synonyms and abbreviations: "Syrah | Shiraz". */
export type Names = string;

/**
 * `grapes` is a comma-separated list, given only where the region's name implies them. `style` is
 * what the region makes unless a label says otherwise; it is needed where the grapes do not tell.
 */
type RegionRow = readonly [names: Names, grapes?: string, style?: string];

/** Without `color`, a style has the color of its parent. */
type StyleRow = readonly [names: Names, color?: LiquidColor];

/** Rows by the display name of their parent, which an earlier row defines. */
export type RegionTable = Readonly<Record<string, readonly RegionRow[]>>;
type StyleTable = Readonly<Record<string, readonly StyleRow[]>>;

export interface StyleData {
  /** Top-level styles that are too broad to describe a taste. */
  generic: readonly StyleRow[];
  /** The other top-level styles. */
  families: readonly StyleRow[];
  byParent: StyleTable;
}
