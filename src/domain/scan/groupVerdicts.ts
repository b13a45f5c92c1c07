import type { Bucket, LineVerdict, Scan } from './scan';

const MAX_PICK_COUNT = 3;

export type VerdictItem = LineVerdict & { lineId: string };

export type VerdictGroups = { [B in Bucket]: Extract<VerdictItem, { bucket: B }>[] };

/** Orders had drinks by rating and matches by fit, best first. New drinks keep the menu's order. */
export function groupVerdicts(scan: Scan): VerdictGroups {
  const items = scan.lines.flatMap(({ id, verdict }): VerdictItem[] =>
    verdict ? [{ ...verdict, lineId: id }] : [],
  );
  return {
    had: items
      .filter((item) => item.bucket === 'had')
      .sort((first, second) => (second.rating ?? 0) - (first.rating ?? 0)),
    match: items
      .filter((item) => item.bucket === 'match')
      .sort(
        (first, second) =>
          second.fitScore - first.fitScore ||
          (second.likedFeatureCount ?? 0) - (first.likedFeatureCount ?? 0),
      ),
    new: items.filter((item) => item.bucket === 'new'),
  };
}

export function formatVerdictCounts(groups: VerdictGroups): string {
  return `Had ${groups.had.length} · Matches ${groups.match.length} · New ${groups.new.length}`;
}

/** Returns the text that "Share verdict" shares. */
export function formatVerdict(groups: VerdictGroups): string {
  const counts = formatVerdictCounts(groups);
  const picks = [...new Set(groups.match.map(({ drink }) => drink.name))].slice(0, MAX_PICK_COUNT);
  return picks.length === 0 ? counts : `${counts} — picks: ${picks.join(', ')}`;
}
