import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { SellerProfile } from '../../types/api';
import { formatCount, formatInteger } from '../../utils/text';
import { Card, Column, ProgressBar, Row, Text } from '../common';
import { StarRow } from './StarRow';

/** Requires at least one rating. */
export const RatingDistribution = ({ profile }: { profile: SellerProfile }): JSX.Element => {
  const average = profile.ratingAvg.toFixed(1);
  return (
    <Card>
      <Row gap={20}>
        <Column gap={6} align="center">
          <Text variant="display">{average}</Text>
          <StarRow value={Number(average)} />
          <Text variant="caption" color="textSecondary">
            {formatCount(profile.ratingCount, 'rating')}
          </Text>
        </Column>
        <Column gap={4} isFlexible>
          {profile.ratingDistribution.map(({ stars, count }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'rating')}`}
            >
              <Text variant="captionStrong" isTabular>
                {stars}
              </Text>
              <Column isFlexible>
                <ProgressBar ratio={count / profile.ratingCount} color="progressHigh" />
              </Column>
              <Text
                variant="caption"
                color="textSecondary"
                align="right"
                isTabular
                style={styles.count}
              >
                {formatInteger(count)}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  count: { minWidth: 36 },
});
