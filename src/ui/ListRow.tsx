import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/useServices';
import { joinParts } from './format/formatText';
import { layout } from './layout';
import { Text } from './Text';
import { GUTTER, useColors } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

/** A row of a `RowGroup`; `children` sit at its trailing edge. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  children,
}: PropsWithChildren<ListRowProps>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {Icon && <Icon color={colors.accent} size={22} strokeWidth={1.75} />}
      <View style={layout.fill}>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface ButtonRowProps extends ListRowProps {
  onPress: () => void;
  /** Defaults to the chevron of a row that opens a screen; `null` shows none. */
  trailingIcon?: LucideIcon | null;
  isDisabled?: boolean;
}

export function ButtonRow({
  onPress,
  trailingIcon: TrailingIcon = ChevronRight,
  isDisabled,
  ...row
}: ButtonRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={joinParts([row.title, row.subtitle], ', ')}
      disabled={isDisabled}
      onPress={onPress}
    >
      <ListRow {...row}>
        {TrailingIcon && <TrailingIcon color={colors.outline} size={20} />}
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const { Switch } = useServices();
  return (
    <ListRow {...row}>
      <View>
        <Switch
          accessibilityLabel={row.title}
          disabled={isDisabled}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.fill }}
        />
      </View>
    </ListRow>
  );
}

export function ValueRow({ title, value }: { title: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{title}</Text>
      <Text align="right" selectable style={layout.fill}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
