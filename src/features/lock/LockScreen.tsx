import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { describeMethod, useAuthenticationMethod } from '../../ui/useAuthenticationMethod';
import { useUnlockPrompt } from './useUnlockPrompt';

interface LockScreenProps {
  isAppActive: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isAppActive, onUnlock }: LockScreenProps): ReactElement {
  const method = useAuthenticationMethod();
  const { status, requestUnlock } = useUnlockPrompt(isAppActive, onUnlock);
  // The keyboard has a window of its own, and would still type into a hidden field.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={LockKeyhole}
          title="Your journal is locked"
          message={`Use ${describeMethod(method)}.`}
        />
        {status === 'failed' && (
          <Notice
            tone="error"
            title="That didn’t work"
            message="Your journal is safe. Try again."
          />
        )}
        <Button
          label="Unlock"
          icon={method === 'faceId' ? ScanFace : LockKeyholeOpen}
          isBusy={status === 'authenticating'}
          onPress={() => void requestUnlock()}
        />
      </ScrollContent>
    </Screen>
  );
}
