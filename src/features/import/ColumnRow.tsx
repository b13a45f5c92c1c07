import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Table } from '../../import-export/table/Table';
import { useServices } from '../../services/useServices';
import { joinParts } from '../../ui/format/formatText';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { shortenExample } from './shortenExample';

function getExample(table: Table, column: string): string {
  return shortenExample(table.getValues(column, 1)[0] ?? '');
}

interface ColumnRowProps {
  label: string;
  table: Table;
  column: string | undefined;
  onChange: (column: string | undefined) => void;
}

/** Shows the column that fills one field, with its first value, and offers the others. */
export function ColumnRow({ label, table, column, onChange }: ColumnRowProps): ReactElement {
  const colors = useColors();
  const { dialogs } = useServices();
  const example = column && getExample(table, column);

  function showColumns(): void {
    const actions = table.filledColumnNames.map((name) => ({
      label: `${name}: ${getExample(table, name)}`,
      onSelect: () => onChange(name),
    }));
    if (column) actions.push({ label: 'No column', onSelect: () => onChange(undefined) });
    dialogs.showActionSheet({ title: `Column for “${label}”`, actions });
  }

  return (
    <Touchable
      accessibilityLabel={joinParts([label, column ?? 'No column', example], ', ')}
      onPress={showColumns}
    >
      <ListRow title={label}>
        <View style={styles.value}>
          <Text
            variant={column ? 'calloutStrong' : 'callout'}
            color={column ? 'accent' : 'textSecondary'}
            align="right"
            numberOfLines={1}
          >
            {column ?? 'Choose'}
          </Text>
          {example !== undefined && (
            <Text variant="caption" color="textSecondary" align="right" numberOfLines={1}>
              {example}
            </Text>
          )}
        </View>
        <ChevronsUpDown color={colors.outline} size={18} />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%' },
});
