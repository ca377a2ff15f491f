import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import type { PublicUser } from '../../types/api';
import { formatCount, formatInteger } from '../../utils/text';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const RatingSummary = ({
  user,
}: {
  user: Pick<PublicUser, 'ratingAvg' | 'ratingCount'>;
}): JSX.Element => {
  if (user.ratingCount === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        No ratings yet
      </Text>
    );
  }
  const average = user.ratingAvg.toFixed(1);
  return (
    <Row
      gap={4}
      accessible
      role="img"
      aria-label={`${average} out of 5 from ${formatCount(user.ratingCount, 'rating')}`}
    >
      <Icon icon={Star} size={15} color="progressHigh" isFilled />
      <Text variant="headline">{average}</Text>
      <Text variant="caption" color="textSecondary">
        ({formatInteger(user.ratingCount)})
      </Text>
    </Row>
  );
};
