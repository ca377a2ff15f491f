import Lock from 'lucide-react-native/icons/lock';
import type { JSX, ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { COUNTRY_LABELS } from '../../constants/labels';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { Address, Country } from '../../types/api';
import {
  Card,
  DetailRow,
  FormLayout,
  FormTextField,
  Notice,
  RadioGroup,
  Row,
  type TextFieldProps,
} from '../common';

type AddressValues = Required<Address>;
type FieldName = Exclude<keyof AddressValues, 'country'>;

const EMPTY_ADDRESS = {
  recipientName: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postalCode: '',
};

const COUNTRY_FIELDS: Record<Country, Record<'region' | 'postalCode', TextFieldProps>> = {
  CA: {
    region: { label: 'Province', hint: 'Like ON or Ontario' },
    postalCode: { label: 'Postal code', hint: 'Like K1A 0B1', autoCapitalize: 'characters' },
  },
  US: {
    region: { label: 'State', hint: 'Like NY or New York' },
    postalCode: { label: 'ZIP code', hint: '5 or 9 digits', keyboardType: 'number-pad' },
  },
};

interface AddressFormProps {
  address: Address | null;
  countries: Country[];
  privacyMessage: string;
  onSubmit: (address: Address) => Promise<unknown>;
  /** Shown below the fields. */
  children?: ReactNode;
}

interface AddressFieldsProps {
  form: UseFormReturn<AddressValues>;
  countries: Country[];
}

interface AddressFieldProps extends TextFieldProps {
  form: UseFormReturn<AddressValues>;
  name: FieldName;
  nextName?: FieldName;
}

/** The server validates the fields and normalizes the region and postal code. */
export const AddressForm = ({
  address,
  countries,
  privacyMessage,
  onSubmit,
  children,
}: AddressFormProps): JSX.Element => {
  const { country } = useCurrentUser();
  const form = useForm<AddressValues>({ defaultValues: { ...EMPTY_ADDRESS, country, ...address } });
  return (
    <FormLayout
      form={form}
      submitLabel="Save address"
      successMessage="Address saved"
      onSubmit={onSubmit}
    >
      <AddressFields form={form} countries={countries} />
      {children}
      <Notice icon={Lock} message={privacyMessage} />
    </FormLayout>
  );
};

const AddressFields = ({ form, countries }: AddressFieldsProps): JSX.Element => {
  const { field, fieldState } = useController({ control: form.control, name: 'country' });
  const { region, postalCode } = COUNTRY_FIELDS[field.value];
  return (
    <Card gap={16}>
      {countries.length > 1 ? (
        <RadioGroup
          label="Country"
          error={fieldState.error?.message}
          options={countries.map(value => ({ value, label: COUNTRY_LABELS[value] }))}
          value={field.value}
          onChange={field.onChange}
          isInline
        />
      ) : (
        <DetailRow label="Ships to" value={COUNTRY_LABELS[field.value]} />
      )}
      <AddressField
        form={form}
        name="recipientName"
        nextName="line1"
        label="Full name"
        autoComplete="name"
      />
      <AddressField
        form={form}
        name="line1"
        nextName="line2"
        label="Street address"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <AddressField
        form={form}
        name="line2"
        nextName="city"
        label="Apartment or suite (optional)"
        autoComplete="postal-address-extended"
        textContentType="streetAddressLine2"
      />
      <AddressField
        form={form}
        name="city"
        nextName="region"
        label="City"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <Row gap={12} align="flex-start">
        <AddressField
          form={form}
          name="region"
          nextName="postalCode"
          autoComplete="postal-address-region"
          textContentType="addressState"
          isFlexible
          {...region}
        />
        <AddressField
          form={form}
          name="postalCode"
          autoComplete="postal-code"
          isFlexible
          {...postalCode}
        />
      </Row>
    </Card>
  );
};

const AddressField = ({ form, nextName, ...props }: AddressFieldProps): JSX.Element => (
  <FormTextField
    control={form.control}
    autoCapitalize="words"
    autoCorrect={false}
    returnKeyType={nextName ? 'next' : 'done'}
    onSubmitEditing={() => nextName && form.setFocus(nextName)}
    {...props}
  />
);
