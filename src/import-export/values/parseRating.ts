import { MAX_RATING, RATING_STEP, type Moment } from '../../domain/moment';
import { parseNumber } from './parseNumber';

export const RATING_SCALES = [5, 10, 20, 100] as const;

export type RatingScale = (typeof RATING_SCALES)[number];

export type RatingFields = Pick<Moment, 'rating' | 'sourceRating'>;

/** The least of 100 points for 0.5 stars, 1 star and so on. Dividing would give 4 stars to 80. */
const MIN_POINTS_BY_STEP = [0, 60, 65, 70, 75, 80, 85, 89, 93, 96];

const SCORE = /^(\S+?)\+? ?(?:(?:\/|(?:out )?of) ?(\d+))? ?(?:stars?|points?|pts?\.?|p|[★⭐*])?$/i;
const STAR_SYMBOLS = /^([★⭐*]{1,5})(½?)☆*$/;
const EMPTY_STARS = /^☆+$/;
const HALF_FRACTION = /^(\d+)(?: ?½| 1\/2)/;
const EMOJI_VARIATION_SELECTOR = '\ufe0f';

function convertScore(score: number, scale: RatingScale): number {
  // Critics use only the upper half of 20 points, as they do of 100.
  const stepCount =
    scale === 20 || scale === 100
      ? MIN_POINTS_BY_STEP.filter((minPoints) => score * (100 / scale) >= minPoints).length
      : Math.round(score * (MAX_RATING / RATING_STEP / scale));
  return Math.max(1, stepCount) * RATING_STEP;
}

function toRatingFields(score?: number, scale?: RatingScale): RatingFields | undefined {
  if (score === undefined || scale === undefined || score > scale) return undefined;
  return score === 0 ? {} : { rating: convertScore(score, scale), sourceRating: score };
}

/**
 * Reads "4,5", "4½", "92 pts", "8/10" or "★★★½"; the last two state their own scale.
 * Returns no fields for 0, and `undefined` for text that is not a score on the scale.
 */
export function parseRating(text: string, defaultScale: RatingScale): RatingFields | undefined {
  const plainText = text.replaceAll(EMOJI_VARIATION_SELECTOR, '');
  if (EMPTY_STARS.test(plainText)) return {};
  const [, stars, halfStar] = STAR_SYMBOLS.exec(plainText) ?? [];
  if (stars) return toRatingFields(stars.length + (halfStar ? RATING_STEP : 0), MAX_RATING);

  const decimalText = plainText.replace(HALF_FRACTION, '$1.5');
  const [, score = '', statedScale = defaultScale] = SCORE.exec(decimalText) ?? [];
  const scale = RATING_SCALES.find((candidate) => candidate === Number(statedScale));
  return toRatingFields(parseNumber(score), scale);
}
