import { useState, type JSX, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Currency } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Column, HeroCard, Row, Text } from '../common';
import { SpotPattern } from './SpotPattern';

/** The screen's gutters, the card's padding and the gold spot with its margin. */
const WIDTH_BESIDE_AMOUNT = 124;

interface BalanceCardProps {
  label: string;
  amountCents: number;
  currency: Currency;
  children?: ReactNode;
}

export const BalanceCard = ({
  label,
  amountCents,
  currency,
  children,
}: BalanceCardProps): JSX.Element => {
  const [amountWidth, setAmountWidth] = useState(0);
  const screenWidth = useWindowDimensions().width;
  return (
    <HeroCard gap={16}>
      <SpotPattern hasGoldSpot={amountWidth + WIDTH_BESIDE_AMOUNT <= screenWidth} />
      <Column accessible gap={4}>
        <Text variant="overline" color="onHeroSecondary">
          {label}
        </Text>
        <Row align="baseline" isWrapping>
          <Text
            variant="display"
            color="onHero"
            numberOfLines={1}
            adjustsFontSizeToFit
            onLayout={event => setAmountWidth(event.nativeEvent.layout.width)}
          >
            {formatCents(amountCents)}
          </Text>
          <Text variant="label" color="onHeroSecondary">
            {currency}
          </Text>
        </Row>
      </Column>
      {children}
    </HeroCard>
  );
};
