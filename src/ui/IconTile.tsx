import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { useColors } from './theme';

export function IconTile({ icon: Icon, size }: { icon: LucideIcon; size: number }): ReactElement {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View
      style={[layout.center, shape, { alignSelf: 'center', backgroundColor: colors.accentSubtle }]}
    >
      <Icon color={colors.accent} size={size / 2} strokeWidth={1.6} />
    </View>
  );
}
