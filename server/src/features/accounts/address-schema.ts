import { z } from 'zod';
import { countryEnum, type Country } from '../../db/schema/columns.js';
import {
  countrySchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../http/validation.js';
import { findRegionCode } from './address-regions.js';

const COUNTRY_RULES = {
  CA: {
    postalCodePattern: /^([A-Z]\d[A-Z])(\d[A-Z]\d)$/,
    postalCodeSeparator: ' ',
    postalCodeMessage: 'Enter a postal code like K1A 0B1.',
    regionMessage: 'Enter a province or territory, like ON or Ontario.',
  },
  US: {
    postalCodePattern: /^(\d{5})(\d{4})?$/,
    postalCodeSeparator: '-',
    postalCodeMessage: 'Enter a ZIP code like 10001.',
    regionMessage: 'Enter a state, like NY or New York.',
  },
};

export const addressSchema = z
  .object({
    recipientName: z.string(),
    line1: z.string(),
    line2: z.string().optional(),
    city: z.string(),
    region: z.string(),
    postalCode: z.string(),
    country: countrySchema,
  })
  .meta({ id: 'Address' });

export const addressFieldsSchema = z.object({
  recipientName: createRequiredTextSchema(100, "Enter the recipient's name."),
  line1: createRequiredTextSchema(100, 'Enter a street address.'),
  line2: createTextSchema(100).nullish(),
  city: createRequiredTextSchema(100, 'Enter a city.'),
  region: createTextSchema(100, 'Enter a province or state.'),
  postalCode: createTextSchema(20, 'Enter a postal or ZIP code.'),
  country: z.enum(countryEnum.enumValues, 'Choose Canada or the United States.'),
});

/** Accepts an address as people type it, and outputs its region code and formatted postal code. */
export const addressInputSchema = addressFieldsSchema
  .superRefine(({ country, region, postalCode }, context) => {
    const { regionMessage, postalCodeMessage } = COUNTRY_RULES[country];
    if (!findRegionCode(country, region)) {
      context.addIssue({ code: 'custom', path: ['region'], message: regionMessage });
    }
    if (!formatPostalCode(country, postalCode)) {
      context.addIssue({ code: 'custom', path: ['postalCode'], message: postalCodeMessage });
    }
  })
  .transform(({ line2, ...address }) =>
    addressSchema.parse({
      ...address,
      ...(line2 ? { line2 } : {}),
      region: findRegionCode(address.country, address.region),
      postalCode: formatPostalCode(address.country, address.postalCode),
    }),
  )
  .meta({ id: 'AddressInput' });

function formatPostalCode(country: Country, text: string): string | undefined {
  const { postalCodePattern, postalCodeSeparator } = COUNTRY_RULES[country];
  const match = postalCodePattern.exec(text.toUpperCase().replace(/[\s\p{Pd}]/gu, ''));
  return match?.slice(1).filter(Boolean).join(postalCodeSeparator);
}
