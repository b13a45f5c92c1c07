import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORIES } from '../../../domain/drink';
import { EMPTY_CRITERIA, type FilterCriteria } from '../../../domain/filterPreset';
import { toggleItem } from '../../../domain/toggleItem';
import type { RootScreenProps } from '../../../navigation/routes';
import { createPreset } from '../../../store/commands/presets';
import { useJournal } from '../../../store/hooks/useJournal';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { CATEGORY_LABELS } from '../../../ui/category';
import { ChipButton, ChipGroup } from '../../../ui/Chip';
import { formatCount } from '../../../ui/format/formatText';
import { IconButton } from '../../../ui/IconButton';
import { layout } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/ListRow';
import { NavigationBar } from '../../../ui/NavigationBar';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { FormSection } from '../../../ui/Section';
import { useNamePrompt } from '../../../ui/useNamePrompt';
import { useJournalListing } from '../useJournalListing';
import { DateFilter } from './DateFilter';
import { LabelFilter } from './LabelFilter';
import { RatingFilter } from './RatingFilter';

export function FiltersScreen({ navigation, route }: RootScreenProps<'Filters'>): ReactElement {
  const journal = useJournal();
  const promptForName = useNamePrompt();
  const [criteria, setCriteria] = useState(route.params.criteria);
  const { matchCount } = useJournalListing(criteria, criteria.query);

  function updateCriteria(changes: Partial<FilterCriteria>): void {
    setCriteria({ ...criteria, ...changes });
  }

  function applyCriteria(): void {
    navigation.popTo('Tabs', { screen: 'Journal', params: { criteria } });
  }

  async function savePreset(): Promise<void> {
    const isSaved = await promptForName(
      { title: 'Save as preset', message: 'Name it, like “Top beers”.', confirmLabel: 'Save' },
      (name) => createPreset(journal, name, criteria),
    );
    if (isSaved) applyCriteria();
  }

  return (
    <Screen>
      <NavigationBar
        title="Filters"
        leading={
          <Button
            label="Reset"
            variant="plain"
            size="small"
            onPress={() => setCriteria({ ...EMPTY_CRITERIA, query: criteria.query })}
          />
        }
        trailing={
          <IconButton icon={X} accessibilityLabel="Close" onPress={() => navigation.goBack()} />
        }
      />
      <ScrollContent>
        <FormSection title="Category">
          <ChipGroup>
            {CATEGORIES.map((category) => (
              <ChipButton
                key={category}
                label={CATEGORY_LABELS[category]}
                isSelected={criteria.categories.includes(category)}
                onPress={() =>
                  updateCriteria({ categories: toggleItem(criteria.categories, category).sort() })
                }
              />
            ))}
          </ChipGroup>
        </FormSection>
        <RatingFilter criteria={criteria} onChange={updateCriteria} />
        <DateFilter criteria={criteria} onChange={updateCriteria} />
        <RowGroup>
          <SwitchRow
            title="Favorites only"
            value={criteria.favoritesOnly}
            onChange={(favoritesOnly) => updateCriteria({ favoritesOnly })}
          />
        </RowGroup>
        <LabelFilter
          title="Tags"
          kind="tags"
          selectedIds={criteria.tagIds}
          onChange={(tagIds) => updateCriteria({ tagIds })}
        />
        <LabelFilter
          title="People"
          kind="people"
          selectedIds={criteria.personIds}
          onChange={(personIds) => updateCriteria({ personIds })}
        />
      </ScrollContent>
      <BottomBar>
        <View style={layout.row}>
          <Button
            label="Save as preset"
            variant="secondary"
            onPress={() => void savePreset()}
            style={layout.fill}
          />
          <Button
            label={`Apply · ${matchCount.toLocaleString()}`}
            accessibilityLabel={`Apply, ${formatCount(matchCount, 'moment')}`}
            onPress={applyCriteria}
            style={layout.fill}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
