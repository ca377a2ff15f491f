import type { Page } from '@playwright/test';
import { getControl } from './app';
import { PHOTO_PATH } from './marketplace';

export async function choosePhotos(page: Page, filePaths = [PHOTO_PATH]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, 'Library').click();
  await (await fileChooser).setFiles(filePaths);
}

/** The listing fields for one of the sample photos. */
export function describeSampleItem(photoName: string, title: string) {
  return {
    id: photoName,
    title,
    photoUrls: [`/media/${photoName}-detail.jpg`],
    thumbnailUrl: `/media/${photoName}-list.jpg`,
  };
}

export const SAMPLE_CARD = {
  title: '2019 Rookie Foil #27',
  description:
    'Graded 10 with sharp corners and perfect centring. Ships insured in its original slab.',
  photoUrls: ['rookie-card', 'rookie-card-dark', 'all-star-card', 'all-star-card-dark'].map(
    name => `/media/${name}-detail.jpg`,
  ),
};

export const LARGEST_ITEM = {
  title: '1986 Championship Commemorative Rookie Foil Autograph #27, Graded Gem Mint 10/10',
  photoUrls: [...SAMPLE_CARD.photoUrls, ...SAMPLE_CARD.photoUrls],
  totalPriceCents: 10_000_000,
  binPriceCents: 10_000_000,
  spotPriceCents: 10_000,
  spotCount: 1_000,
};
