import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Moment } from '../../domain/moment';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { GlassTile } from '../../ui/drawings/GlassTile';
import { GradientBackground } from '../../ui/drawings/GradientBackground';
import { layout } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MomentPhoto } from './MomentPhoto';
import { describePhotoPosition, PhotoPager } from './PhotoPager';

const GLASS_HEADER_HEIGHT = 232;
const PHOTO_HEADER_SCREEN_SHARE = 0.44;
const SCRIM_HEIGHT = 96;

export function useHeaderHeight(moment: Moment): number {
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  return moment.photos.length > 0 ? height * PHOTO_HEADER_SCREEN_SHARE : top + GLASS_HEADER_HEIGHT;
}

/** Keeps the white status bar and buttons visible on a photo of a white label. */
function TopScrim(): ReactElement {
  const { backdrop } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { height: top + SCRIM_HEIGHT }]}>
      <GradientBackground
        direction="vertical"
        startColor={backdrop}
        startOpacity={0.55}
        endColor={backdrop}
        endOpacity={0}
      />
    </View>
  );
}

/** The photo carousel, or the drink's glass when there is no photo. */
export function MomentHeader({ moment }: { moment: Moment }): ReactElement {
  const navigation = useRootNavigation();
  const height = useHeaderHeight(moment);
  const { top } = useSafeAreaInsets();
  if (moment.photos.length === 0) {
    return <GlassTile drink={moment} glassSize={176} style={{ height, paddingTop: top }} />;
  }
  return (
    <View style={{ height }}>
      <PhotoPager
        photos={moment.photos}
        dotsOffset={12}
        renderPhoto={(photo, photoIndex) => (
          <Touchable
            accessibilityLabel={describePhotoPosition(photoIndex, moment.photos.length)}
            accessibilityHint="Shows the photo full screen"
            onPress={() => navigation.navigate('PhotoViewer', { momentId: moment.id, photoIndex })}
            style={layout.fill}
          >
            <MomentPhoto photo={photo} contentFit="cover" />
          </Touchable>
        )}
      />
      <TopScrim />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
