import { expect, it } from 'vitest';
import { normalizeTrackingNumber } from '../../src/features/orders/tracking.js';
import { readContractJson } from '../support/contract-data.js';

it.each(['canadapost', 'dhl', 'fedex', 'purolator', 'ups', 'usps'])(
  'accepts every valid %s sample',
  courierName => {
    const formats = readContractJson(`tracking/${courierName}.json`).tracking_numbers;
    const samples = formats.flatMap(format => format.test_numbers.valid);

    expect(samples).not.toEqual([]);
    expect(samples.filter(sample => normalizeTrackingNumber(sample) === null)).toEqual([]);
  },
);
