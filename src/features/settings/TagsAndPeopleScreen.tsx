import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabelKind } from '../../domain/label';
import { useLabelDirectory } from '../../store/hooks/useLabelDirectory';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { GUTTER } from '../../ui/theme';
import { LabelRow } from './LabelRow';

const SEGMENTS: Segment<LabelKind>[] = [
  { value: 'tags', label: 'Tags' },
  { value: 'people', label: 'People' },
];

const EMPTY_STATES = {
  tags: {
    icon: Tag,
    title: 'No tags yet',
    message: 'Add tags like “Smoky” or “Date night” when you log a drink.',
  },
  people: {
    icon: Users,
    title: 'No people yet',
    message: 'Add who you were with when you log a drink.',
  },
};

export function TagsAndPeopleScreen(): ReactElement {
  const [kind, setKind] = useState<LabelKind>('tags');
  const { labels } = useLabelDirectory(kind);
  const emptyState = EMPTY_STATES[kind];
  return (
    <Screen>
      <NavigationBar title="Tags and people" />
      <View style={styles.segments}>
        <SegmentedControl
          accessibilityLabel="List"
          segments={SEGMENTS}
          value={kind}
          onChange={setKind}
        />
      </View>
      {labels.length > 0 ? (
        <CardList
          key={kind}
          items={labels}
          renderRow={(label) => <LabelRow kind={kind} label={label} icon={emptyState.icon} />}
        />
      ) : (
        <ScrollContent>
          <EmptyState {...emptyState} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
