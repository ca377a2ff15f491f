import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { RecentResult } from '../../types/api';
import { formatCount, formatHandle } from '../../utils/text';
import { formatMonthDay } from '../../utils/time';
import { Card, Column, Divider, Icon, Row, Text, Touchable } from '../common';
import { ListingRow } from '../listings/ListingRow';

/** A tap opens the draw's certificate. */
export const ResultCard = ({ result }: { result: RecentResult }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Certificate', { listingId: result.id })}>
      <Card>
        <ListingRow
          listing={result}
          subtitle={`${formatMonthDay(result.completedAt)} · ${formatCount(result.spotCount, 'spot')}`}
          trailing={<WinningSpot spotNumber={result.winnerSpot} />}
        />
        <Divider />
        <Row gap={4}>
          <Column gap={2} isFlexible>
            <Text variant="label" numberOfLines={1}>
              Winner: {formatHandle(result.winnerHandle)}
            </Text>
            <Text variant="caption" color="textSecondary">
              Signed by {result.providerName}
            </Text>
          </Column>
          <Text variant="label" color="primary">
            Certificate
          </Text>
          <Icon icon={ChevronRight} size={16} color="primary" />
        </Row>
      </Card>
    </Touchable>
  );
};

const WinningSpot = ({ spotNumber }: { spotNumber: number }): JSX.Element => {
  const styles = useStyles();
  return (
    <Column gap={0} align="center" justify="center" style={styles.winningSpot}>
      <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1}>
        Spot
      </Text>
      <Text variant="headline" color="onAccent" maxFontSizeMultiplier={1}>
        {spotNumber}
      </Text>
    </Column>
  );
};

const useStyles = createStylesHook(colors => ({
  winningSpot: { width: 56, height: 56, borderRadius: radii.full, backgroundColor: colors.accent },
}));
