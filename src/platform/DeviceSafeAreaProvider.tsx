import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

/** Without `initialMetrics`, the provider renders nothing until the first native layout. */
export function DeviceSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
