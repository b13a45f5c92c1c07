import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drink } from '../../domain/drink';
import { Card } from '../../ui/Card';
import { CategoryPicker } from '../../ui/category';
import { FavoriteButton } from '../../ui/FavoriteButton';
import { layout } from '../../ui/layout';
import { RatingInput } from '../../ui/RatingInput';
import { NameField } from './NameField';
import { useFormField } from './useFormField';

/** The name, category, rating and favorite mark: all that a quick entry needs. */
export function DrinkCard({ prefill }: { prefill: Drink | undefined }): ReactElement {
  const category = useFormField('category');
  const rating = useFormField('rating');
  const favorite = useFormField('favorite');
  return (
    <Card>
      <NameField prefill={prefill} />
      <CategoryPicker value={category.value} onChange={category.setValue} />
      <View style={[layout.row, styles.ratingRow]}>
        <RatingInput accessibilityLabel="Rating" rating={rating.value} onChange={rating.setValue} />
        <FavoriteButton
          isFavorite={favorite.value}
          onToggle={() => favorite.setValue(!favorite.value)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ratingRow: { justifyContent: 'space-between' },
});
