import type { ReactElement } from 'react';
import type { Drink } from '../domain/drink';
import { GlassTile } from './drawings/GlassTile';
import { PhotoImage } from './PhotoImage';

interface DrinkThumbnailProps {
  drink: Drink;
  photoUri?: string;
  size: number;
}

/** The photo at `photoUri`, or without one the drink's glass. */
export function DrinkThumbnail({ drink, photoUri, size }: DrinkThumbnailProps): ReactElement {
  const style = { width: size, height: size, borderRadius: size / 4 };
  return photoUri === undefined ? (
    <GlassTile drink={drink} glassSize={size * 0.66} style={style} />
  ) : (
    <PhotoImage uri={photoUri} style={style} />
  );
}
