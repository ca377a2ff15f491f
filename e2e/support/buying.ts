import type { Page } from '@playwright/test';
import { getControl, openScreen } from './app';

export function openListing(page: Page, listing) {
  return openScreen(page, 'ListingDetail', { listingId: listing.id });
}

export async function openSpotPicker(page: Page, listing) {
  await openListing(page, listing);
  await getControl(page, 'Pick spots').click();
}

export async function openCheckout(page: Page, listing, spotNumbers: number[]) {
  await openSpotPicker(page, listing);
  for (const spotNumber of spotNumbers) {
    await getControl(page, `Spot ${spotNumber}, free`).click();
  }
  await getControl(page, 'Continue').click();
}

export async function getBalanceCents(marketplace, member) {
  return (await marketplace.sendRequest(member, 'GET /wallet')).balanceCents;
}
