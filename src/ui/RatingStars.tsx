import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { MAX_RATING, RATING_STEP } from '../domain/moment';
import { useColors } from './theme';

const STAR_SIZE = 24;
const LEFT_HALF_PATH = 'M12 2.6 8.9 8.5 2.4 9.6 7 14.3 6 20.9 12 17.9Z';
const STAR_PATH =
  'M12 2.6 8.9 8.5 2.4 9.6 7 14.3 6 20.9 12 17.9 18 20.9 17 14.3 21.6 9.6 15.1 8.5Z';

interface RatingStarsProps {
  rating: number;
  size?: number;
  /** The distance between the centers of two stars. */
  pitch?: number;
}

/** Only a drawing: the enclosing control speaks the rating. */
export function RatingStars({ rating, size = 14, pitch = size }: RatingStarsProps): ReactElement {
  const colors = useColors();
  const cellWidth = (STAR_SIZE * pitch) / size;
  return (
    <Svg
      width={pitch * MAX_RATING}
      height={size}
      viewBox={`0 0 ${cellWidth * MAX_RATING} ${STAR_SIZE}`}
    >
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <G key={index} transform={`translate(${(index + 0.5) * cellWidth - STAR_SIZE / 2} 0)`}>
          <Path
            d={STAR_PATH}
            fill={rating >= index + 1 ? colors.star : 'none'}
            stroke={rating > index ? colors.star : colors.outline}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
          {rating === index + RATING_STEP && <Path d={LEFT_HALF_PATH} fill={colors.star} />}
        </G>
      ))}
    </Svg>
  );
}
