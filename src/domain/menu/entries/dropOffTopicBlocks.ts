import { splitWhere } from '../arrays';
import type { Block } from '../blocks/block';
import type { OrderedRow } from '../rows/orderRows';

/** A single name with an off-topic word may be a beer: "Comet Juice". */
const MIN_OFF_TOPIC_COUNT = 2;
/** The word list knows only some of the dishes and soft drinks in a section. */
const MIN_OFF_TOPIC_SHARE = 0.3;

/** Omits descriptions, and the ingredients under a dish: "pecorino, sherry vinegar". */
function selectFactualRows({ rows }: Block): OrderedRow[] {
  const isDish = rows[0].hasOffTopicWord;
  return rows.filter(
    (row, index) => !row.isProse && (index === 0 || row.hasVintageOrStrength || !isDish),
  );
}

/** True for a grape, brand, vintage or strength. A style may be part of a dish: "Rum Baba". */
function isCertainDrink(block: Block): boolean {
  return selectFactualRows(block).some(
    (row) => row.hasGrape || row.hasBrand || row.hasVintageOrStrength,
  );
}

function isLikelyDrink(block: Block): boolean {
  return selectFactualRows(block).some((row) => row.hasDrinkTerm || row.hasVintageOrStrength);
}

function isOffTopicRun(run: Block[]): boolean {
  const count = run.filter(({ rows }) => rows[0].hasOffTopicWord).length;
  return count >= Math.max(MIN_OFF_TOPIC_COUNT, MIN_OFF_TOPIC_SHARE * run.length);
}

function filterSection(section: Block[]): Block[] {
  const [heading] = section;
  // A drink under an off-topic heading is kept, because OCR may have missed the next heading.
  if (heading?.role === 'heading' && heading.rows[0].isOffTopic) {
    return section.filter(isCertainDrink);
  }
  return splitWhere(section, (previous, block) => isLikelyDrink(previous) || isLikelyDrink(block))
    .filter((run) => !isOffTopicRun(run))
    .flat();
}

/** Drops coffee, soft drinks and food, which their heading or several of their names identify. */
export function dropOffTopicBlocks(blocks: Block[]): Block[] {
  return splitWhere(blocks, (_previous, block) => block.role === 'heading').flatMap(filterSection);
}
