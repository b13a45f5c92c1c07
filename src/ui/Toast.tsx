import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/useServices';
import { FLOATING_SHADOW } from './colors';
import { layout } from './layout';
import { Text } from './Text';
import { GUTTER, MIN_TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { WindowOverlay } from './WindowOverlay';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a bottom bar of one row. */
const BOTTOM_OFFSET = 76;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Raises the toast above a taller bottom bar. */
  extraBottomOffset?: number;
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastControls | undefined>(undefined);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (controls === undefined) throw new Error('useToast was called outside ToastProvider');
  return controls;
}

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactElement {
  const colors = useColors();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { message, action, extraBottomOffset = 0 } = toast;
  const bottomInset = Math.max(useSafeAreaInsets().bottom, GUTTER, keyboardHeight);
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.container,
        {
          bottom: bottomInset + BOTTOM_OFFSET + extraBottomOffset,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
    >
      <View
        style={[
          layout.row,
          styles.toast,
          action && layout.fill,
          { backgroundColor: colors.deepBurgundy, borderColor: colors.burgundy },
        ]}
      >
        <Text variant="callout" color="onDark" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={[layout.center, styles.action]}
          >
            <Text variant="bodyStrong" color="onDark">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [toast, setToast] = useState<Toast>();
  const controls = useMemo(
    () => ({ showToast: setToast, hideToast: () => setToast(undefined) }),
    [],
  );

  useEffect(() => {
    if (toast) return clock.startTimer(() => setToast(undefined), TOAST_DURATION_MS);
  }, [clock, toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <WindowOverlay key={toast.message} isModal={false}>
          <ToastView toast={toast} onClose={controls.hideToast} />
        </WindowOverlay>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  toast: {
    flexShrink: 1,
    paddingHorizontal: 20,
    borderRadius: 24,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexGrow: 1, flexShrink: 1, marginVertical: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
