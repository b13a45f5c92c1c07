import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { TextInput } from '../../ui/TextInput';
import { GUTTER, PILL_RADIUS, useColors } from '../../ui/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[layout.row, styles.field, { backgroundColor: colors.fill }]}>
      <Search color={colors.textSecondary} size={19} />
      <TextInput
        accessibilityLabel="Search"
        placeholder="Search drinks, notes, people"
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={layout.fill}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          accessibilityLabel="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, paddingLeft: 14, borderRadius: PILL_RADIUS },
});
