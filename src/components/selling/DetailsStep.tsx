import type { JSX } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import { CATEGORIES, CATEGORY_DETAILS } from '../../constants/labels';
import { CONDITION_PRESETS, MAX_TEXT_LENGTHS } from '../../constants/listingForm';
import type { ListingFormValues } from '../../types/listingForm';
import { isEventCategory } from '../../utils/listingForm';
import { formatInteger } from '../../utils/text';
import { Card, Chip, Column, Field, FormTextField, Row } from '../common';
import { EventDateField } from './EventDateField';

interface DetailsStepProps {
  form: UseFormReturn<ListingFormValues>;
  values: ListingFormValues;
}

export const DetailsStep = ({ form, values }: DetailsStepProps): JSX.Element => {
  const { control } = form;
  const formatLength = (name: keyof typeof MAX_TEXT_LENGTHS): string =>
    `${formatInteger(values[name].length)} of ${formatInteger(MAX_TEXT_LENGTHS[name])} characters`;

  return (
    <Card gap={16}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Year, brand, player or model"
        hint={formatLength('title')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('condition')}
      />
      <CategoryField control={control} />
      {isEventCategory(values.category) && <EventDateField control={control} />}
      <Column gap={8}>
        <FormTextField
          control={control}
          name="condition"
          label="Condition"
          placeholder={values.category ? 'Type it, or pick one below' : 'New, used, graded…'}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
        {values.category && (
          <Row role="radiogroup" aria-label="Common conditions" isWrapping>
            {CONDITION_PRESETS[values.category].map(preset => (
              <Chip
                key={preset}
                label={preset}
                isSelected={preset === values.condition}
                onPress={() => form.setValue('condition', preset)}
              />
            ))}
          </Row>
        )}
      </Column>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What's included, and any flaws"
        hint={formatLength('description')}
        multiline
      />
    </Card>
  );
};

const CategoryField = ({ control }: { control: Control<ListingFormValues> }): JSX.Element => {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <Field label="Category" error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label="Category" isWrapping>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
            {...CATEGORY_DETAILS[category]}
          />
        ))}
      </Row>
    </Field>
  );
};
