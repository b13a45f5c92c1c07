import type { LucideIcon } from 'lucide-react-native';
import Beer from 'lucide-react-native/icons/beer';
import Martini from 'lucide-react-native/icons/martini';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { CATEGORIES, type Category } from '../domain/drink';
import { SegmentedControl } from './SegmentedControl';
import { useColors } from './theme';

export const CATEGORY_LABELS: Record<Category, string> = {
  wine: 'Wine',
  beer: 'Beer',
  spirit: 'Spirit',
};

const CATEGORY_ICONS: Record<Category, LucideIcon> = { wine: Wine, beer: Beer, spirit: Martini };

export function CategoryIcon({ category }: { category: Category }): ReactElement {
  const colors = useColors();
  const Icon = CATEGORY_ICONS[category];
  return <Icon color={colors[category]} size={16} />;
}

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryPicker(props: CategoryPickerProps): ReactElement {
  const segments = CATEGORIES.map((category) => ({
    value: category,
    label: CATEGORY_LABELS[category],
    icon: <CategoryIcon category={category} />,
  }));
  return <SegmentedControl accessibilityLabel="Category" segments={segments} {...props} />;
}
