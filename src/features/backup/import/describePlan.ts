import type { MergePlan } from '../../../backup/planMerge';
import type { ReplacePlan } from '../../../backup/planReplace';
import { RETENTION_DAYS } from '../../../domain/moment';
import { formatCount, joinParts } from '../../../ui/format/formatText';

export interface PlanCount {
  label: string;
  count: number;
}

/** Returns the main count of `plan`, followed by each other count that is not 0. */
export function listPlanCounts(plan: MergePlan | ReplacePlan): PlanCount[] {
  const removed = { label: 'Moved to Recently Deleted', count: plan.removedCount };
  const counts =
    plan.mode === 'merge'
      ? [
          { label: 'Moments added', count: plan.addedCount },
          { label: 'Updated from the backup', count: plan.updatedCount },
          removed,
          { label: 'Deleted since, not added', count: plan.skippedCount },
        ]
      : [
          { label: 'Moments restored', count: plan.restoredCount },
          removed,
          { label: 'Newer edits undone', count: plan.overwrittenCount },
        ];
  return counts.filter(({ count }, index) => index === 0 || count > 0);
}

export function describeReplacement(
  { removedCount, overwrittenCount }: ReplacePlan,
  isSyncEnabled: boolean,
): string {
  const momentEffects = [
    removedCount > 0 && `${formatCount(removedCount, 'moment')} will be removed.`,
    overwrittenCount > 0 &&
      `Newer edits to ${formatCount(overwrittenCount, 'moment')} will be undone.`,
    removedCount + overwrittenCount > 0
      ? `Recently Deleted keeps a copy for ${RETENTION_DAYS} days.`
      : 'No moment will be lost.',
  ];
  const otherEffects = [
    'Tags, people and presets are replaced too.',
    isSyncEnabled && 'This reaches your other devices the next time they sync.',
  ];
  return `${joinParts(momentEffects, ' ')}\n\n${joinParts(otherEffects, ' ')}`;
}
