import { StyleSheet } from 'react-native';
import { GUTTER } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  /** A card row that starts with a thumbnail. */
  mediaRow: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  /** The content container of a scrolling screen. */
  content: { paddingHorizontal: GUTTER, gap: 16 },
});
