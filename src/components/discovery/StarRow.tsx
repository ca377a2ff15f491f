import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import { Icon, Row } from '../common';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** Five stars, filled up to `value` rounded to the nearest star. */
export const StarRow = ({ value }: { value: number }): JSX.Element => (
  <Row gap={2} accessible role="img" aria-label={`${value} out of 5 stars`}>
    {STAR_VALUES.map(starValue => {
      const isFilled = starValue <= Math.round(value);
      return (
        <Icon
          key={starValue}
          icon={Star}
          size={14}
          color={isFilled ? 'progressHigh' : 'borderStrong'}
          isFilled={isFilled}
        />
      );
    })}
  </Row>
);
