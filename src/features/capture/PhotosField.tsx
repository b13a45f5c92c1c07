import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormPhoto } from '../../domain/capture/momentForm';
import { MAX_PHOTO_COUNT } from '../../domain/moment';
import { useServices } from '../../services/useServices';
import { useJournal } from '../../store/hooks/useJournal';
import { usePhotoUri } from '../../store/hooks/usePhotoUri';
import { layout } from '../../ui/layout';
import { PhotoImage } from '../../ui/PhotoImage';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormPhotos } from './useFormPhotos';

interface PhotoTileProps {
  photo: FormPhoto;
  label: string;
  onCrop: (uri: string) => void;
  onRemove: () => void;
}

function PhotoTile({ photo, label, onCrop, onRemove }: PhotoTileProps): ReactElement {
  const { dialogs } = useServices();
  const storedUri = usePhotoUri(useJournal().momentPhotos, photo);
  const uri = photo.sourceUri ?? storedUri;
  const actions = [
    ...(uri === undefined ? [] : [{ label: 'Crop', onSelect: () => onCrop(uri) }]),
    { label: 'Remove photo', isDestructive: true, onSelect: onRemove },
  ];
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint="Crop or remove this photo"
      onPress={() => dialogs.showActionSheet({ actions })}
    >
      <PhotoImage uri={uri} style={styles.tile} />
    </Touchable>
  );
}

interface SourceTileProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

function SourceTile({ label, icon: Icon, onPress }: SourceTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint="Adds a photo"
      onPress={onPress}
      style={[layout.center, styles.sourceTile, { backgroundColor: colors.accentSubtle }]}
    >
      <Icon color={colors.accent} size={24} strokeWidth={1.75} />
      <Text variant="caption" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotosField(): ReactElement {
  const { photos, addPhotos, cropPhoto, removePhoto } = useFormPhotos();
  return (
    <View style={[layout.row, styles.tiles]}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1}`}
          onCrop={(uri) => void cropPhoto(photo.id, uri)}
          onRemove={() => removePhoto(photo.id)}
        />
      ))}
      {photos.length < MAX_PHOTO_COUNT && (
        <>
          <SourceTile label="Camera" icon={Camera} onPress={() => void addPhotos('camera')} />
          <SourceTile label="Library" icon={Images} onPress={() => void addPhotos('library')} />
        </>
      )}
      <Text variant="caption" color="textSecondary" align="right" style={styles.count}>
        {photos.length === 0
          ? `Up to ${MAX_PHOTO_COUNT} photos`
          : `${photos.length} of ${MAX_PHOTO_COUNT}`}
      </Text>
    </View>
  );
}

const TILE_SIZE = 76;
const TILE_RADIUS = 16;

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: TILE_RADIUS },
  sourceTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    gap: 4,
    padding: 8,
    borderRadius: TILE_RADIUS,
  },
  count: { flexGrow: 1 },
});
