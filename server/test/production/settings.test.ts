import { readFileSync } from 'node:fs';
import { parse as parseEnvironmentFile } from 'dotenv';
import { expect, it } from 'vitest';
import { parseSettings } from '../../src/config.js';
import { productionSettingsSchema } from '../../src/production-settings.js';

const exampleText = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');

it('lists exactly the production settings in .env.example', () => {
  const exampleNames = exampleText.match(/(?<=^# )[A-Z_]+(?==)/gm);

  expect(exampleNames.sort()).toEqual(Object.keys(productionSettingsSchema.shape).sort());
});

it('changes no development setting when .env.example is copied', () => {
  expect(parseEnvironmentFile(exampleText)).toEqual({});
});

it('treats an empty value as missing', () => {
  expect(() => parseSettings(productionSettingsSchema, { RANDOM_ORG_API_KEY: '' })).toThrow(
    'RANDOM_ORG_API_KEY: missing',
  );
});

it('names an invalid setting without its value', () => {
  const parseInvalidUrl = () =>
    parseSettings(productionSettingsSchema, { SMTP_URL: 'user:hunter2' });

  expect(parseInvalidUrl).toThrow('SMTP_URL: Invalid URL');
  expect(parseInvalidUrl).not.toThrow('hunter2');
});
