import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { FormPhoto, MomentForm } from '../../domain/capture/momentForm';
import { MAX_PHOTO_COUNT } from '../../domain/moment';
import type { PhotoSource, PickResult } from '../../services/photoPicker';
import { createId } from '../../services/random';
import { useServices } from '../../services/useServices';
import { usePickedImages } from '../../ui/usePickedImages';
import { useFormField } from './useFormField';

export interface FormPhotos {
  photos: FormPhoto[];
  addPhotos: (source: PhotoSource) => Promise<void>;
  cropPhoto: (photoId: string, uri: string) => Promise<void>;
  removePhoto: (photoId: string) => void;
}

export function useFormPhotos(): FormPhotos {
  const { fileSystem, photoPicker, random } = useServices();
  const form = useFormContext<MomentForm>();
  const getPickedImages = usePickedImages();
  const { value: photos, setValue } = useFormField('photos');

  const [temporaryUris] = useState(() => new Set<string>());
  useEffect(
    () => () => void Promise.allSettled([...temporaryUris].map(fileSystem.deleteFile)),
    [fileSystem, temporaryUris],
  );

  async function getPickedPhotos(pick: Promise<PickResult>): Promise<FormPhoto[]> {
    const images = await getPickedImages(pick);
    return images.map(({ uri, width, height }) => {
      temporaryUris.add(uri);
      return { id: createId(random), width, height, sourceUri: uri };
    });
  }

  return {
    photos,
    async addPhotos(source) {
      const maxCount = MAX_PHOTO_COUNT - photos.length;
      const pick = photoPicker.pickImages({ source, purpose: 'moment', maxCount });
      const newPhotos = await getPickedPhotos(pick);
      setValue([...form.getValues('photos'), ...newPhotos].slice(0, MAX_PHOTO_COUNT));
    },
    async cropPhoto(photoId, uri) {
      const [croppedPhoto] = await getPickedPhotos(photoPicker.cropImage(uri, 'moment'));
      if (croppedPhoto === undefined) return;
      setValue(
        form.getValues('photos').map((photo) => (photo.id === photoId ? croppedPhoto : photo)),
      );
    },
    removePhoto: (photoId) => setValue(photos.filter((photo) => photo.id !== photoId)),
  };
}
