import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, radii } from '../../config/theme';
import { formatCount } from '../../utils/text';
import { Button, Column, HeroCard, Row, Text } from '../common';

interface UnseenResultsCardProps {
  resultCount: number;
  onReveal: () => void;
}

export const UnseenResultsCard = ({
  resultCount,
  onReveal,
}: UnseenResultsCardProps): JSX.Element => (
  <HeroCard style={styles.card}>
    <Row gap={12}>
      <Column gap={2} isFlexible accessible>
        <Text variant="overline" color="accent">
          Selection complete
        </Text>
        <Text variant="title3" color="onHero">
          {formatCount(resultCount, 'new result')}
        </Text>
      </Column>
      <Button label="See result" variant="gold" isSmall requiresConnection onPress={onReveal} />
    </Row>
  </HeroCard>
);

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: radii.card },
});
