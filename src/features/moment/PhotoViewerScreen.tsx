import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes';
import { useActiveMoment } from '../../store/hooks/useRecords';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { GUTTER, useColors } from '../../ui/theme';
import { MomentPhoto } from './MomentPhoto';
import { describePhotoPosition, PhotoPager } from './PhotoPager';

const MAX_ZOOM_SCALE = 4;

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const photos = useActiveMoment(route.params.momentId)?.photos ?? [];
  useEffect(() => navigation.setOptions({ statusBarStyle: 'light' }), [navigation]);
  return (
    <View style={[layout.fill, { backgroundColor: colors.backdrop }]}>
      <PhotoPager
        photos={photos}
        initialIndex={route.params.photoIndex}
        dotsOffset={insets.bottom + GUTTER}
        renderPhoto={(photo, index) => (
          <ScrollView
            maximumZoomScale={MAX_ZOOM_SCALE}
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={layout.fill}
          >
            <View
              accessible
              accessibilityRole="image"
              accessibilityLabel={describePhotoPosition(index, photos.length)}
              style={layout.fill}
            >
              <MomentPhoto photo={photo} contentFit="contain" />
            </View>
          </ScrollView>
        )}
      />
      <View style={[styles.closeButton, { top: insets.top + 10 }]}>
        <IconButton icon={X} accessibilityLabel="Close" onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', right: GUTTER },
});
