import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads third-party data, which is kept outside the project. */
export function readContractFile(relativePath: string) {
  return readFileSync(path.join(process.env.PROVIDER_CONTRACTS_DIRECTORY, relativePath), 'utf8');
}

export function readContractJson(relativePath: string) {
  return JSON.parse(readContractFile(relativePath));
}
