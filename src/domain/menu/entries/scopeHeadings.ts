import type { Block } from '../blocks/block';
import { isMoreProminent } from '../geometry/typography';
import type { Row } from '../rows/buildRows';
import type { Cell } from '../rows/describeCells';

export interface Headings {
  /** The nearest heading, on a page that groups its drinks by producer. */
  producer?: string;
  /** The other headings, from the nearest outward. */
  titles: string[];
  /** The price that the nearest heading gives for all its drinks. */
  price?: string;
}

const MAX_HEADING_DEPTH = 4;
/** Producer headings are many with few drinks each, unlike themes such as "Light and Lively". */
const MIN_PRODUCER_COUNT = 4;
const MAX_DRINKS_PER_PRODUCER = 3;
const MIN_BRAND_COUNT = 2;
/** Precedes the owner or the town in a producer's heading. */
const PRODUCER_NOTE = /, | [-–—|] | (?=\()/;

/** The header row of a table says nothing of its drinks, except in a cell like "Red Wines". */
function selectTitleCells({ cells, isSectionTitle }: Row): Cell[] {
  return isSectionTitle && cells.length > 1 ? cells.filter((cell) => cell.hasTerm) : cells;
}

/** A style never contains another: "Red" is not inside "Rosé", whatever their sizes. */
function canContain(outer: Row, heading: Row): boolean {
  return (outer.isGeneric || outer.hasTerm) && !(outer.hasStyle && heading.hasStyle);
}

/**
 * Returns the headings that apply after `heading`, nearest first. It ends those of its own rank.
 */
function openHeading(heading: Row, openHeadings: Row[], followsHeading: boolean): Row[] {
  const outerHeadings = openHeadings.filter((outer, index) => {
    const isDirectlyAbove = followsHeading && index === 0;
    return canContain(outer, heading) && (isDirectlyAbove || isMoreProminent(outer, heading));
  });
  return [heading, ...outerHeadings].slice(0, MAX_HEADING_DEPTH);
}

function hasProducerHeadings(blocks: Block[], drinks: Set<Block>): boolean {
  const headings = blocks.filter((block, index) => {
    const next = blocks[index + 1];
    return block.role === 'heading' && !block.rows[0].isGeneric && next && drinks.has(next);
  });
  const brandCount = headings.filter(({ rows }) => rows[0].hasBrand && !rows[0].hasStyle).length;
  if (brandCount >= Math.max(MIN_BRAND_COUNT, headings.length / 2)) return true;
  const hasShortSections = drinks.size <= MAX_DRINKS_PER_PRODUCER * headings.length;
  return headings.length >= MIN_PRODUCER_COUNT && hasShortSections;
}

function findProducerCell(heading: Row): Cell | undefined {
  return heading.isGeneric || heading.hasSectionWord ? undefined : heading.cells[0];
}

/** Pairs each of `drinks` with the headings above it in `blocks`. */
export function scopeHeadings(
  blocks: Block[],
  drinks: Set<Block>,
): { block: Block; headings: Headings }[] {
  const isGroupedByProducer = hasProducerHeadings(blocks, drinks);

  let openHeadings: Row[] = [];
  return blocks.flatMap((block, index) => {
    const [firstRow] = block.rows;
    const isUnmarkedHeading =
      !drinks.has(block) && firstRow.isGeneric && !firstRow.hasVintageOrStrength;
    if (block.role === 'heading' || isUnmarkedHeading) {
      openHeadings = openHeading(firstRow, openHeadings, blocks[index - 1]?.role === 'heading');
    }
    if (!drinks.has(block)) return [];
    // A producer with one drink may be read as its first row. The previous producer ends there.
    if (isGroupedByProducer && block.role === 'name') {
      openHeadings = openHeadings.filter((row) => row.isGeneric || isMoreProminent(row, firstRow));
    }
    const [nearest] = openHeadings;
    const producer = isGroupedByProducer && nearest ? findProducerCell(nearest) : undefined;
    const titles = openHeadings.flatMap(selectTitleCells).filter((cell) => cell !== producer);
    const [producerName, ...producerNotes] = producer?.text.split(PRODUCER_NOTE) ?? [];
    return {
      block,
      headings: {
        producer: producerName,
        price: nearest?.price,
        titles: [...producerNotes, ...titles.map((cell) => cell.text)],
      },
    };
  });
}
