import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** VoiceOver announces an error when it appears. */
  tone?: 'info' | 'error';
}

/** A message within a screen; `children` are its buttons. */
export function Notice({
  title,
  message,
  icon: Icon = CircleAlert,
  tone = 'info',
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const colors = useColors();
  const isError = tone === 'error';
  useAnnouncement(isError ? `${title}. ${message}` : undefined);
  return (
    <Card style={{ backgroundColor: colors.accentSubtle }}>
      <View accessible accessibilityRole={isError ? 'alert' : undefined} style={styles.body}>
        <Icon color={isError ? colors.danger : colors.accent} size={22} />
        <View style={[layout.fill, styles.text]}>
          <Text variant="bodyStrong" color={isError ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text variant="callout">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: 12 },
  text: { gap: 2 },
});
