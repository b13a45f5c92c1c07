import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportPlan } from '../../backup/importBackup';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { listPlanCounts } from './describePlan';

/** Lists what an import will do, or has done. */
export function PlanCounts({ plan }: { plan: ImportPlan }): ReactElement {
  return (
    <RowGroup>
      {listPlanCounts(plan).map(({ label, count }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${count.toLocaleString()}`}>
          <ListRow title={label}>
            <Text variant="heading" color="accent">
              {count.toLocaleString()}
            </Text>
          </ListRow>
        </View>
      ))}
    </RowGroup>
  );
}
