import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glass } from './Glass';

/** A pint, a wine glass and a tumbler on one baseline. */
export function GlassTrio(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.pint}>
        <Glass category="beer" liquidColor="paleBeer" size={108} />
      </View>
      <Glass category="wine" liquidColor="red" size={144} />
      <View style={styles.tumbler}>
        <Glass category="spirit" liquidColor="agedSpirit" size={96} />
      </View>
    </View>
  );
}

/** The margins cancel the empty space around each drawing. */
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  pint: { marginRight: -44, marginBottom: 2 },
  tumbler: { marginLeft: -36, marginBottom: -8 },
});
