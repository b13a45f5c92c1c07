import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/useServices';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

interface PhotoImageProps {
  /** A file URI, or `undefined` for a photo that has not arrived on this device. */
  uri: string | undefined;
  contentFit?: 'cover' | 'contain';
  /** Explains a missing photo in words; a thumbnail has no room for that. */
  hasCaption?: boolean;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({
  uri,
  contentFit = 'cover',
  hasCaption = false,
  style,
}: PhotoImageProps): ReactElement {
  const colors = useColors();
  const { fileSystem } = useServices();
  if (uri === undefined) {
    return (
      <View style={[layout.center, styles.placeholder, { backgroundColor: colors.fill }, style]}>
        <CloudDownload color={colors.textSecondary} size={hasCaption ? 36 : 24} strokeWidth={1.5} />
        {hasCaption && (
          <Text variant="callout" color="textSecondary" align="center">
            This photo hasn’t arrived from iCloud yet.
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {/* No disk cache: it would keep a copy of a deleted photo. */}
      <Image
        testID="photo"
        source={{ uri: fileSystem.resolveImageUri(uri) }}
        recyclingKey={uri}
        cachePolicy="memory"
        contentFit={contentFit}
        accessibilityIgnoresInvertColors
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: 8 },
  frame: { overflow: 'hidden' },
});
