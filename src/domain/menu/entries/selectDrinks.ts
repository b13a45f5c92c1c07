import { holdsForMost, sliceWindow } from '../arrays';
import type { Block } from '../blocks/block';
import { areAligned } from '../geometry/box';
import { haveSameSize, haveSameTypography } from '../geometry/typography';
import { hasPrice } from '../price';
import { dropOffTopicBlocks } from './dropOffTopicBlocks';

const BLOCK_WINDOW_RADIUS = 8;
/** With fewer blocks, the page has no pattern that a block could depart from. */
const MIN_PATTERN_COUNT = 4;

function hasDrinkWording(block: Block): boolean {
  return block.rows.some((row) => row.hasTerm || row.hasVintageOrStrength);
}

/** Among priced drinks, an unpriced block needs their typography or the words of a drink. */
function fitsPricedBlocks(block: Block, pricedBlocks: Block[]): boolean {
  const [row, secondRow] = block.rows;
  const isSimilar = ({ rows: [other] }: Block): boolean =>
    areAligned(row, other) && haveSameTypography(row, other);
  if (!hasDrinkWording(block)) return holdsForMost(pricedBlocks, isSimilar);
  const couldBeHeading = row.isGeneric && !row.hasVintageOrStrength && !secondRow;
  if (couldBeHeading) {
    return (
      holdsForMost(pricedBlocks, isSimilar) && pricedBlocks.some(({ rows }) => rows[0].isGeneric)
    );
  }
  return row.hasBrand || secondRow?.isProse === false || pricedBlocks.some(isSimilar);
}

/** Among unpriced blocks, only one that resembles no other is left out: a logo or a footer. */
function fitsUnpricedBlocks(block: Block, others: Block[]): boolean {
  const [row] = block.rows;
  return (
    others.length < MIN_PATTERN_COUNT ||
    hasDrinkWording(block) ||
    others.some(({ rows: [other] }) => areAligned(row, other) && haveSameSize(row, other))
  );
}

function isDrink(block: Block, index: number, candidates: Block[]): boolean {
  const [row] = block.rows;
  if ((hasPrice(block) || row.hasMarker) && !row.isProse) return true;
  const others = sliceWindow(candidates, index, BLOCK_WINDOW_RADIUS).filter(
    (other) => other !== block,
  );

  return holdsForMost(others, hasPrice)
    ? fitsPricedBlocks(block, others.filter(hasPrice))
    : fitsUnpricedBlocks(block, others);
}

/** Returns the blocks that have a price or look like the drinks around them. */
export function selectDrinks(blocks: Block[]): Block[] {
  return dropOffTopicBlocks(blocks)
    .filter(({ role, rows: [row] }) => role !== 'heading' && !row.isNotice)
    .filter((block) => hasPrice(block) || !block.rows[0].isProse)
    .filter(isDrink);
}
