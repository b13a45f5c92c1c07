import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasContent, type Moment } from '../../domain/moment';
import type { RootScreenProps } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useRecord } from '../../store/hooks/useRecords';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { BackButton, NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { GUTTER, useColors } from '../../ui/theme';
import { MomentFacts } from './MomentFacts';
import { MomentHeader, useHeaderHeight } from './MomentHeader';
import { MomentSummary } from './MomentSummary';
import { OtherTimes } from './OtherTimes';
import { useMomentActions } from './useMomentActions';

const NAVIGATION_BAR_HEIGHT = 64;

function MomentDetail({ moment }: { moment: Moment }): ReactElement {
  const colors = useColors();
  const navigation = useRootNavigation();
  const { top } = useSafeAreaInsets();
  const { editMoment, repeatMoment, confirmDeletion } = useMomentActions(moment);
  const headerEndOffset = useHeaderHeight(moment) - top - NAVIGATION_BAR_HEIGHT;
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);

  const isPhotoVisible = isHeaderVisible && moment.photos.length > 0;
  // iOS takes the style from the top screen of a native stack, and ignores `StatusBar` there.
  useEffect(() => {
    navigation.setOptions({ statusBarStyle: isPhotoVisible ? 'light' : 'auto' });
  }, [isPhotoVisible, navigation]);

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.floatingBar,
          { paddingTop: top },
          !isHeaderVisible && { backgroundColor: colors.background, pointerEvents: 'auto' },
        ]}
      >
        <NavigationBar
          title={isHeaderVisible ? undefined : moment.name}
          leading={
            <View style={styles.leading}>
              <BackButton />
            </View>
          }
          trailing={
            <>
              <IconButton icon={Pencil} accessibilityLabel="Edit" onPress={editMoment} />
              <IconButton
                icon={Trash}
                accessibilityLabel="Delete"
                onPress={() => void confirmDeletion()}
              />
            </>
          }
        />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderVisible(nativeEvent.contentOffset.y < headerEndOffset)
        }
      >
        <MomentHeader moment={moment} />
        <View style={[layout.content, styles.body]}>
          <MomentSummary moment={moment} />
          <MomentFacts moment={moment} />
          <OtherTimes moment={moment} />
        </View>
      </ScrollView>
      <BottomBar>
        <Button label="Log again" variant="secondary" icon={Repeat} onPress={repeatMoment} />
      </BottomBar>
    </View>
  );
}

export function MomentDetailScreen({ route }: RootScreenProps<'MomentDetail'>): ReactElement {
  const record = useRecord('moments', route.params.momentId);
  const isFocused = useIsFocused();
  // After a deletion here, the screen keeps its content while it slides away.
  if (record && hasContent(record) && (record.deletedAt === undefined || !isFocused)) {
    return <MomentDetail moment={record} />;
  }
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
        <EmptyState
          icon={Trash}
          title="This moment was deleted"
          message="Look for it under Recently Deleted, in Settings."
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingBar: { position: 'absolute', zIndex: 1, left: 0, right: 0, pointerEvents: 'box-none' },
  /** As wide as the two trailing buttons, which centers the title. */
  leading: { width: 96 },
  body: { paddingVertical: GUTTER },
});
