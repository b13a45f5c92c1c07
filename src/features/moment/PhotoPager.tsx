import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Photo } from '../../domain/moment';
import { layout } from '../../ui/layout';
import { PILL_RADIUS, useColors } from '../../ui/theme';

interface PhotoPagerProps {
  photos: Photo[];
  initialIndex?: number;
  /** The distance of the page dots from the bottom edge. */
  dotsOffset: number;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

export function describePhotoPosition(index: number, photoCount: number): string {
  return `Photo ${index + 1} of ${photoCount}`;
}

export function PhotoPager({
  photos,
  initialIndex = 0,
  dotsOffset,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const colors = useColors();
  const { width } = useSafeAreaFrame();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <View style={layout.fill}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: currentIndex * width, animated: false })
        }
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <View key={photo.id} style={{ width, height: '100%' }}>
            {renderPhoto(photo, index)}
          </View>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={[layout.row, styles.dots, { bottom: dotsOffset }]}>
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              style={[
                styles.dot,
                { backgroundColor: colors.onDark, opacity: index === currentIndex ? 1 : 0.45 },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    gap: 6,
    padding: 7,
    borderRadius: PILL_RADIUS,
    backgroundColor: 'rgba(0, 0, 0, 0.35)',
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: PILL_RADIUS },
});
