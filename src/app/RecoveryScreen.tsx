import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import type { ErrorDescription } from '../ui/writeErrors';

interface RecoveryScreenProps extends ErrorDescription {
  onRetry: () => void;
}

/** Shows no journal content and no error details, since it appears before App Lock. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={LifeBuoy} title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
