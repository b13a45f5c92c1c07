import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlassTrio } from './drawings/GlassTrio';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without an icon, the three glasses are drawn. */
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen that has no content, or that reports an outcome; `children` are its buttons. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} size={96} /> : <GlassTrio />}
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
  group: { gap: 8 },
});
