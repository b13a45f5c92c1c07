import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlassTrio } from './drawings/GlassTrio';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

interface EmptyStateProps {
  /** Without an icon, the three glasses are drawn. */
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen that has no content, or that reports an outcome; `children` are its buttons. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {Icon ? (
        <View style={[layout.center, styles.iconTile, { backgroundColor: colors.accentSubtle }]}>
          <Icon color={colors.accent} size={44} strokeWidth={1.5} />
        </View>
      ) : (
        <GlassTrio />
      )}
      <View style={styles.group}>
        <Text variant="title" align="center" accessibilityRole="header">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children !== undefined && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: 16 },
  iconTile: { alignSelf: 'center', width: 96, height: 96, borderRadius: 28 },
  group: { gap: 8 },
});
