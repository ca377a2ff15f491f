import { z } from 'zod';
import { parseSettings } from '../../src/config.js';
import { MINUTE_MS } from '../../src/utils/time.js';

const MAX_OPERATION_DURATION_MS = 200;

const settingsSchema = z.object({
  FAULTS_OPERATION_COUNT: z.coerce.number().int().positive().default(10_000),
  FAULTS_SEED: z.string().default('1'),
});

export const { FAULTS_OPERATION_COUNT, FAULTS_SEED } = parseSettings(settingsSchema, process.env);

export const TRAFFIC_TIMEOUT_MS =
  5 * MINUTE_MS + FAULTS_OPERATION_COUNT * MAX_OPERATION_DURATION_MS;
