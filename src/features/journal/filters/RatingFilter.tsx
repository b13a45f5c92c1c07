import type { ReactElement } from 'react';
import type { FilterCriteria } from '../../../domain/filterPreset';
import { MAX_RATING } from '../../../domain/moment';
import { RowGroup } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { RatingInput } from '../../../ui/RatingInput';
import { FormSection } from '../../../ui/Section';

type RatingCriteria = Pick<FilterCriteria, 'minRating' | 'maxRating'>;

const STAR_PITCH = 36;

/** A bound at the end of the scale is no bound, so that unrated moments stay listed. */
function toRatingCriteria(minRating: number, maxRating: number): RatingCriteria {
  return {
    minRating: minRating > 0 ? minRating : undefined,
    maxRating: maxRating < MAX_RATING ? maxRating : undefined,
  };
}

interface RatingFilterProps {
  criteria: RatingCriteria;
  onChange: (criteria: RatingCriteria) => void;
}

export function RatingFilter({ criteria, onChange }: RatingFilterProps): ReactElement {
  const { minRating = 0, maxRating = MAX_RATING } = criteria;

  function changeMinRating(rating: number): void {
    onChange(toRatingCriteria(rating, Math.max(rating, maxRating)));
  }

  function changeMaxRating(rating: number): void {
    const bound = rating === 0 ? MAX_RATING : rating;
    onChange(toRatingCriteria(Math.min(minRating, bound), bound));
  }

  return (
    <FormSection title="Rating">
      <RowGroup>
        <ListRow title="At least">
          <RatingInput
            accessibilityLabel="Minimum rating"
            pitch={STAR_PITCH}
            rating={minRating}
            onChange={changeMinRating}
          />
        </ListRow>
        <ListRow title="At most">
          <RatingInput
            accessibilityLabel="Maximum rating"
            pitch={STAR_PITCH}
            rating={maxRating}
            onChange={changeMaxRating}
          />
        </ListRow>
      </RowGroup>
    </FormSection>
  );
}
