import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EMPTY_CRITERIA, type FilterCriteria } from '../../domain/filterPreset';
import type { TabScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LargeTitle } from '../../ui/LargeTitle';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { EmptyJournal } from './EmptyJournal';
import { MomentList, type MomentListHandle } from './MomentList';
import { OnThisDay } from './OnThisDay';
import { PresetChips } from './PresetChips';
import { SearchField } from './SearchField';
import { useJournalListing } from './useJournalListing';

/** Holds the current criteria, and replaces them each time the filter sheet returns new ones. */
function useCriteria(
  sheetCriteria = EMPTY_CRITERIA,
): [FilterCriteria, (criteria: FilterCriteria) => void] {
  const [criteria, setCriteria] = useState(sheetCriteria);
  const [previousSheetCriteria, setPreviousSheetCriteria] = useState(sheetCriteria);
  if (sheetCriteria !== previousSheetCriteria) {
    setPreviousSheetCriteria(sheetCriteria);
    setCriteria(sheetCriteria);
  }
  return [criteria, setCriteria];
}

export function JournalScreen({ navigation, route }: TabScreenProps<'Journal'>): ReactElement {
  const [criteria, setCriteria] = useCriteria(route.params?.criteria);
  const listedCriteria = useDeferredValue(criteria);
  const { items, matchCount, totalCount, activeFilterCount } = useJournalListing(listedCriteria);
  const isUnfiltered = activeFilterCount === 0 && listedCriteria.query === '';

  const listRef = useRef<MomentListHandle>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listedCriteria]);

  function openFilters(): void {
    Keyboard.dismiss();
    navigation.navigate('Filters', { criteria });
  }

  const addButton = (
    <IconButton
      icon={Plus}
      accessibilityLabel="Add moment"
      variant="primary"
      onPress={() => navigation.navigate('Capture')}
    />
  );

  if (totalCount === 0) {
    return (
      <Screen>
        <LargeTitle title="Journal">{addButton}</LargeTitle>
        <EmptyJournal />
      </Screen>
    );
  }

  return (
    <Screen>
      <LargeTitle title="Journal">
        <IconButton
          icon={SlidersHorizontal}
          accessibilityLabel="Filters"
          variant={activeFilterCount > 0 ? 'secondary' : 'surface'}
          onPress={openFilters}
        />
        {addButton}
      </LargeTitle>
      <View style={styles.controls}>
        <SearchField
          query={criteria.query}
          onChange={(query) => setCriteria({ ...criteria, query })}
        />
        <PresetChips
          criteria={listedCriteria}
          activeFilterCount={activeFilterCount}
          onChange={setCriteria}
        />
      </View>
      {matchCount > 0 ? (
        <MomentList ref={listRef} items={items} header={isUnfiltered ? <OnThisDay /> : undefined} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={SearchX}
            title="No moments found"
            message="Try another word, or loosen the filters."
          >
            <Button
              label="Show all moments"
              variant="secondary"
              onPress={() => setCriteria(EMPTY_CRITERIA)}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingBottom: 8 },
});
