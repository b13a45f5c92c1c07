import { holdsForMost, sliceWindow } from '../arrays';
import type { Block } from '../blocks/block';
import { hasPrice } from '../blocks/rowPatterns';
import { areAligned } from '../geometry/box';
import { haveSameSize, haveSameTypography } from '../geometry/typography';
import { dropOffTopicBlocks } from './dropOffTopicBlocks';

const BLOCK_WINDOW_RADIUS = 8;
/** With fewer blocks, the page has no pattern that a block could depart from. */
const MIN_PATTERN_COUNT = 4;

function hasDrinkWording(block: Block): boolean {
  return block.rows.some((row) => row.hasTerm || row.isDated);
}

/** Among priced drinks, a block without a price needs their look, or the words of a drink. */
function fitsPricedBlocks(block: Block, pricedBlocks: Block[]): boolean {
  const [row, secondRow] = block.rows;
  const isLookAlike = ({ rows: [other] }: Block): boolean =>
    areAligned(row, other) && haveSameTypography(row, other);
  if (!hasDrinkWording(block)) return holdsForMost(pricedBlocks, isLookAlike);
  if (row.isGeneric && !row.isDated && !secondRow) {
    return (
      holdsForMost(pricedBlocks, isLookAlike) && pricedBlocks.some(({ rows }) => rows[0].isGeneric)
    );
  }
  return row.hasBrand || secondRow?.isProse === false || pricedBlocks.some(isLookAlike);
}

/** Without prices, only a block that has no look-alike is left out: a logo or a footer. */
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
