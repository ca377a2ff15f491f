import Zap from 'lucide-react-native/icons/zap';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import type { EarningsEstimate } from '../../hooks/useEarningsEstimate';
import type { Estimate } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Column, Divider, HeroCard, Icon, Row, Text } from '../common';
import { FeeRows } from './FeeRows';

export const EarningsCard = ({ estimate, isUnavailable }: EarningsEstimate): JSX.Element => (
  <HeroCard style={styles.card}>
    <Row accessible aria-live="polite" justify="space-between" isWrapping>
      <Column gap={2}>
        <Text variant="overline" color="onHeroSecondary">
          Earnings estimate
        </Text>
        <Text variant="bodyStrong" color="onHero">
          If every spot sells
        </Text>
      </Column>
      <Text variant="title1" color="accent">
        {estimate ? formatCents(estimate.earningsCents) : '—'}
      </Text>
    </Row>
    {estimate ? (
      <EstimateBreakdown estimate={estimate} />
    ) : (
      <Text color="onHeroSecondary">
        {isUnavailable
          ? "The estimate isn't available right now."
          : 'Enter a price and the number of spots to see what you keep after fees.'}
      </Text>
    )}
  </HeroCard>
);

const EstimateBreakdown = ({ estimate }: { estimate: Estimate }): JSX.Element => {
  const colors = useColors();
  const { earningsCents, platformFeeCents, processingFeeCents, roundingSurplusCents, buyItNow } =
    estimate;
  return (
    <>
      <Row aria-hidden gap={2}>
        <View style={[styles.share, { flex: earningsCents, backgroundColor: colors.accent }]} />
        <View
          style={[styles.share, { flex: platformFeeCents, backgroundColor: colors.confettiBlue }]}
        />
        <View
          style={[styles.share, { flex: processingFeeCents, backgroundColor: colors.onHero }]}
        />
      </Row>
      <FeeRows priceLabel="Total price" fees={estimate} isOnHero />
      {roundingSurplusCents > 0 && (
        <Text variant="caption" color="onHeroSecondary">
          The spot price is rounded up, so buyers pay {formatCents(roundingSurplusCents)} more than
          your total price. Spotlot keeps that difference.
        </Text>
      )}
      {buyItNow && (
        <>
          <Divider color="heroDivider" />
          <Row accessible>
            <Icon icon={Zap} size={16} color="accent" />
            <Text variant="bodyStrong" color="onHero" style={styles.label}>
              If it sells with Buy It Now
            </Text>
            <Text variant="title3" color="accent">
              {formatCents(buyItNow.earningsCents)}
            </Text>
          </Row>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: 16 },
  share: { height: 6, borderRadius: radii.full },
  label: { flex: 1 },
});
