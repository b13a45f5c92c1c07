import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EMPTY_CRITERIA } from '../../domain/filterPreset';
import type { TabScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LargeTitle } from '../../ui/LargeTitle';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { BackupReminder } from './BackupReminder';
import { EmptyJournal } from './EmptyJournal';
import { MomentList, type MomentListHandle } from './MomentList';
import { OnThisDay } from './OnThisDay';
import { PresetChips } from './PresetChips';
import { SearchField } from './SearchField';
import { useCriteria } from './useCriteria';
import { useJournalListing } from './useJournalListing';

const LIST_HEADER = (
  <>
    <BackupReminder />
    <OnThisDay />
  </>
);

export function JournalScreen({ navigation, route }: TabScreenProps<'Journal'>): ReactElement {
  const { filters, query, setQuery, setCriteria } = useCriteria(route.params?.criteria);
  const criteria = { ...filters, query };
  const listedQuery = useDeferredValue(query);
  const { items, matchCount, totalCount, activeFilterCount } = useJournalListing(
    filters,
    listedQuery,
  );
  const isUnfiltered = activeFilterCount === 0 && listedQuery === '';

  const listRef = useRef<MomentListHandle>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, listedQuery]);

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
        <SearchField query={query} onChange={setQuery} />
        <PresetChips
          criteria={criteria}
          activeFilterCount={activeFilterCount}
          onChange={setCriteria}
        />
      </View>
      {matchCount > 0 ? (
        <MomentList ref={listRef} items={items} header={isUnfiltered ? LIST_HEADER : undefined} />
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
