import {
  collectCategoryEvidence,
  pickCategory,
  type CategoryEvidence,
} from '../dictionary/categoryEvidence';
import { CATEGORIES, type Category } from '../drink';
import { tokenizeText } from '../text';
import type { ListedDrink } from './readLines';
import { repairTokens } from './repairTokens';

const DEFAULT_CATEGORY = 'wine';
/** A description mentions other drinks ("notes of sherry"), so it counts less than the line. */
const CONTINUATION_WEIGHT = 0.5;
/** Menus print the strength of beers much more often than of other drinks. */
const STRENGTH_EVIDENCE = 1;
/** Unanimous neighbors outweigh one keyword or region, but not a grape, style or brand. */
const NEIGHBOR_EVIDENCE = 2.5;
/** The share of a line's vote that carries over to the next line. */
const NEIGHBOR_DECAY = 0.8;

const NO_EVIDENCE: CategoryEvidence = { wine: 0, beer: 0, spirit: 0 };

function addEvidence(
  base: CategoryEvidence,
  addend: CategoryEvidence,
  weight = 1,
): CategoryEvidence {
  const sum = { ...base };
  for (const category of CATEGORIES) sum[category] += weight * addend[category];
  return sum;
}

/** Scales `evidence` to a total of 1. */
function normalizeEvidence(evidence: CategoryEvidence): CategoryEvidence {
  const total = evidence.wine + evidence.beer + evidence.spirit;
  return total === 0 ? evidence : addEvidence(NO_EVIDENCE, evidence, 1 / total);
}

function readEvidence(texts: readonly string[]): CategoryEvidence {
  return collectCategoryEvidence(repairTokens(tokenizeText(texts.join(' '))));
}

function getOwnEvidence(line: ListedDrink): CategoryEvidence {
  const evidence = readEvidence([line.text, ...line.headings]);
  if (line.hasStrength) evidence.beer += STRENGTH_EVIDENCE;
  return addEvidence(evidence, readEvidence(line.continuations), CONTINUATION_WEIGHT);
}

/** Returns, for each index, the decayed sum of the votes before it. */
function sumPrecedingVotes(votes: readonly CategoryEvidence[]): CategoryEvidence[] {
  let sum = NO_EVIDENCE;
  return votes.map((vote) => {
    const precedingSum = sum;
    sum = addEvidence(vote, sum, NEIGHBOR_DECAY);
    return precedingSum;
  });
}

/** Guesses each line's category from its words, its detail and the lines around it. */
export function guessCategories(
  lines: readonly ListedDrink[],
): { line: ListedDrink; category: Category }[] {
  const entries = lines.map((line) => ({ line, evidence: getOwnEvidence(line) }));
  const votes = entries.map(({ evidence }) => normalizeEvidence(evidence));
  const votesAbove = sumPrecedingVotes(votes);
  const votesBelow = sumPrecedingVotes([...votes].reverse()).reverse();
  return entries.map(({ line, evidence }, index) => {
    const neighborVote = normalizeEvidence(
      addEvidence(votesAbove[index] ?? NO_EVIDENCE, votesBelow[index] ?? NO_EVIDENCE),
    );
    const category = pickCategory(addEvidence(evidence, neighborVote, NEIGHBOR_EVIDENCE));
    return { line, category: category ?? DEFAULT_CATEGORY };
  });
}
