import type { JSX } from 'react';
import type { Estimate } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Column, DetailRow } from '../common';

const HERO_COLORS = { labelColor: 'onHeroSecondary', valueColor: 'onHero' } as const;

interface FeeRowsProps {
  priceLabel: string;
  fees: Pick<Estimate, 'priceCents' | 'platformFeeCents' | 'processingFeeCents'>;
  isOnHero?: boolean;
}

export const FeeRows = ({ priceLabel, fees, isOnHero }: FeeRowsProps): JSX.Element => {
  const renderRow = (label: string, amountCents: number): JSX.Element => (
    <DetailRow label={label} value={formatCents(amountCents)} {...(isOnHero && HERO_COLORS)} />
  );
  return (
    <Column gap={6}>
      {renderRow(priceLabel, fees.priceCents)}
      {renderRow('Platform fee (10%)', -fees.platformFeeCents)}
      {renderRow('Processing fee (3%)', -fees.processingFeeCents)}
    </Column>
  );
};
