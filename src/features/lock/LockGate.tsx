import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { ServicesContext } from '../../services/useServices';
import { GlassTrio } from '../../ui/drawings/GlassTrio';
import { layout } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { WindowOverlay } from '../../ui/WindowOverlay';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';
import { useGuardedServices } from './useGuardedServices';

const IsCoveredContext = createContext(false);

/** True while the lock hides the app. A modal opened meanwhile would appear above the lock. */
export function useIsCovered(): boolean {
  return use(IsCoveredContext);
}

/** Hides the journal from the app switcher's snapshot. */
function PrivacyCover(): ReactElement {
  const colors = useColors();
  return (
    <View style={[layout.fill, layout.center, { backgroundColor: colors.background }]}>
      <GlassTrio />
    </View>
  );
}

/** Mounts `children` after the first unlock. Later locks only hide them, which keeps a draft. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { isEnabled, isLocked, hasBeenUnlocked, lifecycleState, unlockApp } = useAppLock();
  const isCovered = isLocked || (isEnabled && lifecycleState !== 'active');
  // Each return from the background mounts the lock screen again, which prompts again.
  const isLockScreenVisible = isLocked && lifecycleState !== 'background';
  const services = useGuardedServices(isLocked);
  return (
    <IsCoveredContext value={isCovered}>
      <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        <ServicesContext value={services}>{hasBeenUnlocked && children}</ServicesContext>
      </View>
      {isCovered && !isLockScreenVisible && (
        <WindowOverlay isModal>
          <PrivacyCover />
        </WindowOverlay>
      )}
      {/* A new overlay: one that mounts in the background under a picker gets no window. */}
      {isLockScreenVisible && (
        <WindowOverlay isModal>
          <LockScreen isAppActive={lifecycleState === 'active'} onUnlock={unlockApp} />
        </WindowOverlay>
      )}
    </IsCoveredContext>
  );
}
