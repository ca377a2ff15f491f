import path from 'node:path';
import { config as loadEnvironmentFile } from 'dotenv';

loadEnvironmentFile({ path: path.join(import.meta.dirname, '../.env'), quiet: true });
