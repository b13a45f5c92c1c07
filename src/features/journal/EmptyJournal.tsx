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
      </EmptyState>
    </ScrollContent>
  );
}
