const HEADER_BYTE_COUNT = 12;

/** Each pattern matches the first bytes of a file, read as Latin-1. */
const SIGNATURES = [
  { format: 'jpeg', pattern: /^\xFF\xD8\xFF/ },
  { format: 'png', pattern: /^\x89PNG\r\n/ },
  { format: 'webp', pattern: /^RIFF.{4}WEBP/s },
  { format: 'heic', pattern: /^.{4}ftyp(?:heic|heix|hevc|hevx|mif1|msf1)/s },
] as const;

export type PhotoFormat = (typeof SIGNATURES)[number]['format'];

/** Phones mislabel photos, so neither the file name nor the declared content type is used. */
export function detectPhotoFormat(content: Buffer): PhotoFormat | undefined {
  const header = content.toString('latin1', 0, HEADER_BYTE_COUNT);
  return SIGNATURES.find(({ pattern }) => pattern.test(header))?.format;
}
