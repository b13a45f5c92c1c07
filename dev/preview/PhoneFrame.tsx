import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Metrics,
} from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 393, height: 852 };
const MAX_PHONE_WIDTH = 500;
/** Up to this height the phone is an iPhone SE, which has no home indicator. */
const MAX_SMALL_PHONE_HEIGHT = 667;

/**
 * Makes text fields, icons and scroll views behave as they do on iOS. A covered screen keeps its
 * layout there; under `display: none`, a list measures its rows as 0 high and mounts all of them.
 */
const BROWSER_RESET = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  svg { flex-shrink: 0; }
  * { scrollbar-width: none; }
  div[style*="display: none"] { display: flex !important; visibility: hidden; }
`;

function usePhoneMetrics(): Metrics & { isFramed: boolean } {
  const browserSize = useWindowDimensions();
  const isFramed = browserSize.width > MAX_PHONE_WIDTH;
  const width = isFramed ? PHONE_SIZE.width : browserSize.width;
  const height = isFramed ? Math.min(PHONE_SIZE.height, browserSize.height) : browserSize.height;
  const [top, bottom] = height > MAX_SMALL_PHONE_HEIGHT ? [59, 34] : [20, 0];
  return {
    isFramed,
    frame: { x: 0, y: 0, width, height },
    insets: { top, bottom, left: 0, right: 0 },
  };
}

export function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { frame, insets } = usePhoneMetrics();
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/** Fills a narrow window, and shows the app at phone size in a wide one. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const { frame, insets, isFramed } = usePhoneMetrics();
  return (
    <View style={styles.page}>
      <style>{BROWSER_RESET}</style>
      <View
        style={[
          styles.phone,
          { width: frame.width, height: frame.height },
          isFramed && styles.framed,
        ]}
      >
        {children}
        {insets.bottom > 0 && <View style={styles.dynamicIsland} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#DDD5CB' },
  phone: { overflow: 'hidden' },
  dynamicIsland: {
    position: 'absolute',
    top: 11,
    alignSelf: 'center',
    width: 124,
    height: 36,
    borderRadius: 18,
    backgroundColor: '#000000',
    pointerEvents: 'none',
  },
  framed: { borderRadius: 44, boxShadow: '0 12px 48px rgba(0, 0, 0, 0.25)' },
});
