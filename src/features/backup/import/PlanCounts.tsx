import type { ReactElement } from 'react';
import type { ImportPlan } from '../../../backup/importBackup';
import { RowGroup } from '../../../ui/Card';
import { CountRow } from '../../../ui/CountRow';
import { listPlanCounts } from './describePlan';

/** Lists what an import will do, or has done. */
export function PlanCounts({ plan }: { plan: ImportPlan }): ReactElement {
  return (
    <RowGroup>
      {listPlanCounts(plan).map(({ label, count }) => (
        <CountRow key={label} title={label} count={count} />
      ))}
    </RowGroup>
  );
}
