import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { Photo } from '../common';

export const ListingThumbnail = ({
  url,
  size = 56,
}: {
  url: string | null;
  size?: number;
}): JSX.Element => (
  <Photo url={url} style={{ width: size, height: size, borderRadius: radii.field }} />
);
