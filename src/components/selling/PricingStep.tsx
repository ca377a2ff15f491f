import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Children, type JSX, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { radii } from '../../config/theme';
import { DURATION_DAYS_RANGE, SPOT_COUNT_RANGE } from '../../constants/listingForm';
import { createStylesHook } from '../../hooks/useColors';
import { useEarningsEstimate } from '../../hooks/useEarningsEstimate';
import type { ListingFormValues } from '../../types/listingForm';
import { formatRange } from '../../utils/listingForm';
import { formatCents } from '../../utils/money';
import { Card, Column, Divider, FormAmountField, Icon, Row, Stepper, Text } from '../common';
import { EarningsCard } from './EarningsCard';
import { ShippingRegionField } from './ShippingRegionField';

/** Below this width, at the default text size, "1000" does not fit between a stepper's buttons. */
const MIN_TWO_COLUMN_WIDTH = 350;

interface PricingStepProps {
  control: Control<ListingFormValues>;
  values: ListingFormValues;
}

export const PricingStep = ({ control, values }: PricingStepProps): JSX.Element => {
  const earnings = useEarningsEstimate(values);
  const { estimate, fieldErrors } = earnings;
  const spots = useController({ control, name: 'spotCount' });
  const duration = useController({ control, name: 'durationDays' });

  return (
    <>
      <Card>
        <FieldPair>
          <FormAmountField
            control={control}
            name="totalPriceCents"
            label="Total price"
            // The keyboard covers the earnings card while the price is typed.
            hint={estimate ? `You earn ${formatCents(estimate.earningsCents)}` : 'Before fees'}
            error={fieldErrors.totalPriceCents}
          />
          <Stepper
            ref={spots.field.ref}
            label="Spots"
            hint={formatRange(SPOT_COUNT_RANGE, 'spots')}
            step={10}
            value={spots.field.value}
            onChangeText={spots.field.onChange}
            error={spots.fieldState.error?.message ?? fieldErrors.spotCount}
            {...SPOT_COUNT_RANGE}
          />
        </FieldPair>
        <SpotPrice spotPriceCents={estimate?.spotPriceCents} />
        <FieldPair>
          <FormAmountField
            control={control}
            name="binPriceCents"
            label="Buy It Now price"
            hint={`At least ${estimate ? formatCents(estimate.priceCents) : 'the total price'}`}
            error={fieldErrors.binPriceCents}
          />
          <Stepper
            ref={duration.field.ref}
            label="Duration"
            hint={formatRange(DURATION_DAYS_RANGE, 'days')}
            value={duration.field.value}
            onChangeText={duration.field.onChange}
            error={duration.fieldState.error?.message}
            {...DURATION_DAYS_RANGE}
          />
        </FieldPair>
        <Divider />
        <ShippingRegionField control={control} />
      </Card>
      <EarningsCard {...earnings} />
    </>
  );
};

const FieldPair = ({ children }: { children: ReactNode }): JSX.Element => {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) {
    return <Column>{children}</Column>;
  }
  return (
    <Row gap={12} align="flex-start">
      {Children.map(children, child => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
};

const SpotPrice = ({ spotPriceCents }: { spotPriceCents?: number }): JSX.Element => {
  const styles = useStyles();
  return (
    <Row accessible style={styles.spotPrice}>
      <Icon icon={LayoutGrid} size={16} color="primary" />
      <Text variant="label" color="primary" style={styles.label}>
        Spot price
      </Text>
      <Text variant="headline" color="primary">
        {spotPriceCents === undefined ? '—' : formatCents(spotPriceCents)}
      </Text>
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  spotPrice: {
    minHeight: 40,
    paddingHorizontal: 12,
    borderRadius: radii.field,
    backgroundColor: colors.primarySoft,
  },
  label: { flex: 1 },
}));
