import type { ReactElement } from 'react';
import type { Photo } from '../../domain/moment';
import { useJournal } from '../../store/hooks/useJournal';
import { usePhotoUri } from '../../store/hooks/usePhotoUri';
import { layout } from '../../ui/layout';
import { PhotoImage } from '../../ui/PhotoImage';

interface MomentPhotoProps {
  photo: Photo;
  contentFit: 'cover' | 'contain';
}

export function MomentPhoto({ photo, contentFit }: MomentPhotoProps): ReactElement {
  const uri = usePhotoUri(useJournal().momentPhotos, photo);
  return <PhotoImage uri={uri} contentFit={contentFit} hasCaption style={layout.fill} />;
}
