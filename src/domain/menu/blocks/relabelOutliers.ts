import { computeShare, sliceWindow } from '../arrays';
import { haveSameTypography } from '../geometry/typography';
import { hasPrice } from '../price';
import type { LabelledRow } from './block';
import { isWiderPitch } from './rowPatterns';

interface RowPair {
  previous: LabelledRow;
  row: LabelledRow;
  /** Equal for pairs that have the same kinds of figures and wording. */
  traits: string;
}

const PEER_WINDOW_RADIUS = 30;
const MIN_PEER_COUNT = 3;
const MIN_MAJORITY_SHARE = 0.66;

function listTraits(row: LabelledRow): boolean[] {
  const {
    hasVintageOrStrength,
    isProse,
    isSectionTitle,
    isOffTopic,
    isField,
    hasMarker = false,
  } = row;
  return [
    hasPrice(row),
    hasVintageOrStrength,
    isProse,
    isSectionTitle,
    isOffTopic,
    isField,
    hasMarker,
  ];
}

function pairRow(row: LabelledRow, index: number, rows: LabelledRow[]): RowPair {
  const previous = rows[index - 1] ?? row;
  const startsSection = previous.label === 'heading' || !Number.isFinite(row.pitchAbove);
  const traits = [startsSection, listTraits(previous), listTraits(row), hasPrice(rows[index + 1])];
  return { previous, row, traits: traits.join() };
}

function haveSamePitch(first: LabelledRow, second: LabelledRow): boolean {
  return (
    !isWiderPitch(first.pitchAbove, second.pitchAbove) &&
    !isWiderPitch(second.pitchAbove, first.pitchAbove)
  );
}

function arePeers({ row, previous, traits }: RowPair, other: RowPair): boolean {
  if (traits !== other.traits || !haveSamePitch(row, other.row)) return false;
  return haveSameTypography(row, other.row) && haveSameTypography(previous, other.previous);
}

/**
 * A menu repeats one layout, so rows that look alike and follow rows that look alike have the same
 * label. This corrects a row that a misread word or an inexact frame has set apart from its peers.
 */
export function relabelOutliers(rows: LabelledRow[]): LabelledRow[] {
  const pairs = rows.map(pairRow);
  return pairs.map((pair, index) => {
    const peers = sliceWindow(pairs, index, PEER_WINDOW_RADIUS).filter(
      (other) => other !== pair && arePeers(pair, other),
    );
    const label = (['start', 'continuation'] as const).find(
      (candidate) =>
        computeShare(peers, ({ row }) => row.label === candidate) >= MIN_MAJORITY_SHARE,
    );
    return label && peers.length >= MIN_PEER_COUNT ? { ...pair.row, label } : pair.row;
  });
}
