import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';

export function EmptyJournal(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScrollContent>
      <EmptyState
        title="Log your first drink"
        message="Keep the wines, beers and spirits worth remembering. No account, no tracking."
      >
        <Button label="Log a drink" onPress={() => navigation.navigate('Capture')} />
        <Button
          label="Restore or import a journal"
          variant="plain"
          onPress={() => navigation.navigate('RestoreJournal')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
