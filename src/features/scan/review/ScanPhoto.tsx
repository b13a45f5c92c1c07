import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Photo } from '../../../domain/moment';
import type { Frame } from '../../../domain/recognizedPage';
import { useJournal } from '../../../store/hooks/useJournal';
import { usePhotoUri } from '../../../store/hooks/usePhotoUri';
import { ChipButton } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { layout } from '../../../ui/layout';
import { PhotoImage } from '../../../ui/PhotoImage';
import { Text } from '../../../ui/Text';
import { CARD_RADIUS, GUTTER, useColors } from '../../../ui/theme';
import { computePhotoTransform } from './computePhotoTransform';

const SCREEN_HEIGHT_SHARE = 0.21;
const SCREEN_HEIGHT_SHARE_WITH_KEYBOARD = 0.09;
const OUTLINE_PADDING = 5;

interface ZoomedPhotoProps {
  uri: string;
  photo: Photo;
  viewport: { width: number; height: number };
  frame: Frame | undefined;
}

function ZoomedPhoto({ uri, photo, viewport, frame }: ZoomedPhotoProps): ReactElement {
  const colors = useColors();
  const { scale, left, top } = computePhotoTransform(viewport, photo, frame);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel="Menu photo"
      style={{ position: 'absolute', left, top }}
    >
      <PhotoImage uri={uri} style={{ width: photo.width * scale, height: photo.height * scale }} />
      {frame && (
        <View
          testID="line-outline"
          style={[
            styles.outline,
            {
              left: frame.left * scale - OUTLINE_PADDING,
              top: frame.top * scale - OUTLINE_PADDING,
              width: frame.width * scale + 2 * OUTLINE_PADDING,
              height: frame.height * scale + 2 * OUTLINE_PADDING,
              borderColor: colors.burgundy,
            },
          ]}
        />
      )}
    </View>
  );
}

interface ScanPhotoProps {
  photos: Photo[];
  pageIndex: number;
  /** The frame of the selected line. */
  frame: Frame | undefined;
  onShowPage: (pageIndex: number) => void;
  onCrop: (photoUri: string) => void;
}

export function ScanPhoto({
  photos,
  pageIndex,
  frame,
  onShowPage,
  onCrop,
}: ScanPhotoProps): ReactElement {
  const colors = useColors();
  const screen = useSafeAreaFrame();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const photo = photos[pageIndex];
  const uri = usePhotoUri(useJournal().scanPhotos, photo);
  const heightShare = isKeyboardVisible ? SCREEN_HEIGHT_SHARE_WITH_KEYBOARD : SCREEN_HEIGHT_SHARE;
  const viewport = { width: screen.width - 2 * GUTTER, height: screen.height * heightShare };
  return (
    <View style={[layout.center, styles.viewport, viewport, { backgroundColor: colors.backdrop }]}>
      {photo && uri !== undefined ? (
        <ZoomedPhoto uri={uri} photo={photo} viewport={viewport} frame={frame} />
      ) : (
        <Text variant="callout" color="onDark" align="center">
          This photo is no longer on this iPhone.
        </Text>
      )}
      {!isKeyboardVisible && (
        <View style={[layout.row, styles.buttons]}>
          {photos.length > 1 && (
            <ChipButton
              label={`Page ${pageIndex + 1} of ${photos.length}`}
              accessibilityHint="Shows the next page"
              tone="accent"
              onPress={() => onShowPage((pageIndex + 1) % photos.length)}
            />
          )}
          {uri !== undefined && (
            <IconButton
              icon={Crop}
              accessibilityLabel="Crop and read again"
              variant="primary"
              onPress={() => onCrop(uri)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    alignSelf: 'center',
    marginBottom: 12,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 8,
    // The white ring keeps the outline visible on a dark menu.
    boxShadow: '0 0 0 1.5px rgba(255, 255, 255, 0.9)',
  },
  buttons: { position: 'absolute', right: 8, bottom: 8 },
});
