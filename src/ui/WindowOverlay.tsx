import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Hides everything behind the overlay from VoiceOver. */
  isModal: boolean;
}

/**
 * Draws `children` over the whole window, above the native modals that are open when it mounts;
 * a view in the root would be below them. Touches outside `children` pass through.
 */
export function WindowOverlay({
  isModal,
  children,
}: PropsWithChildren<WindowOverlayProps>): ReactElement {
  const { width, height } = useSafeAreaFrame();
  return (
    <View style={styles.origin}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
        <View style={[styles.origin, { width, height }]}>{children}</View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-none' },
});
