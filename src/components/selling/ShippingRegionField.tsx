import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Truck from 'lucide-react-native/icons/truck';
import { useRef, type JSX } from 'react';
import { useController, type Control } from 'react-hook-form';
import { COUNTRY_LABELS } from '../../constants/labels';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { ShippingRegion } from '../../types/api';
import type { ListingFormValues } from '../../types/listingForm';
import type { Option } from '../../types/option';
import { Column, OptionSheet, Row, Text, TextButton, type BottomSheetHandle } from '../common';

export const ShippingRegionField = ({
  control,
}: {
  control: Control<ListingFormValues>;
}): JSX.Element => {
  const { country } = useCurrentUser();
  const { field } = useController({ control, name: 'shippingRegion' });
  const sheetRef = useRef<BottomSheetHandle>(null);
  const options: Record<ShippingRegion, Option<ShippingRegion>> = {
    domestic: {
      value: 'domestic',
      label: COUNTRY_LABELS[country],
      description: 'You pay for tracked shipping.',
      icon: Truck,
    },
    canada_and_us: {
      value: 'canada_and_us',
      label: 'Canada and the US',
      description: 'You pay for tracked shipping to either country.',
      icon: Globe,
    },
    digital: {
      value: 'digital',
      label: 'Digital delivery',
      description: "You transfer it to the buyer's email.",
      icon: Mail,
    },
  };
  const { label } = options[field.value];

  return (
    <Column gap={0}>
      <Row justify="space-between">
        <Text variant="label">Shipping region</Text>
        <TextButton
          label={label}
          accessibilityLabel={`Shipping region: ${label}`}
          trailingIcon={ChevronDown}
          onPress={() => sheetRef.current?.open()}
        />
      </Row>
      <OptionSheet
        ref={sheetRef}
        title="Shipping region"
        options={Object.values(options)}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
};
