import { cleanupAsync, screen, waitFor, within } from '@testing-library/react-native';
import { DoubleTapGuard } from '../../src/components/selling/DoubleTapGuard';
import { getRequests, mockRoute } from './mockApi';
import { fillField, pressControl, renderApp } from './renderApp';
import { buildEstimate } from './sellingFixtures';

const PICKED_PHOTO = { uri: 'file:///card.jpg', name: 'card.jpg', type: 'image/jpeg' };

/** Uploads answer with /media/1-detail.jpg, /media/2-detail.jpg and so on. */
export function mockUploads() {
  mockRoute('POST /media', () => ({
    urls: [`/media/${getRequests('POST /media').length}-detail.jpg`],
  }));
}

export function renderListingForm(params?: object, device = {}) {
  mockUploads();
  mockRoute('GET /listings/estimate', buildEstimate());
  return renderApp('CreateListing', params, { previousRoutes: [{ name: 'Tabs' }], device });
}

/** Waits until `storedText` has reached storage, then starts the app again on Create Listing. */
export async function restartOnListingForm({ storedItems }, storedText: string, params?: object) {
  await waitFor(() => expect(storedItems.get('persist:listingForm')).toContain(storedText));
  await cleanupAsync();
  return renderListingForm(params, { storedItems });
}

export async function pickPhotos(device, photoCount = 1) {
  device.photoPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    photos: Array(photoCount).fill(PICKED_PHOTO),
  });
  await pressControl('Library');
}

export async function uploadPhotos(device, photoCount = 1) {
  await pickPhotos(device, photoCount);
  await screen.findByRole('radio', { name: `Photo ${photoCount}, uploaded` });
}

export async function openDetailsStep() {
  const device = await renderListingForm();
  await uploadPhotos(device);
  await pressControl('Continue');
  return device;
}

export async function openPricingStep() {
  const device = await openDetailsStep();
  await fillField('Title', 'Signed puck');
  await pressControl('Memorabilia', 'radio');
  await pressControl('Game used', 'radio');
  await pressControl('Continue');
  return device;
}

export async function openReviewStep() {
  const device = await openPricingStep();
  await fillField('Total price', '500');
  await fillField('Spots', '100');
  await fillField('Buy It Now price', '560,50');
  await pressControl('Review listing');
  await screen.findByText('One last look');
  return device;
}

export function getGuardedButton() {
  return within(screen.UNSAFE_getByType(DoubleTapGuard)).getByRole('button');
}

/** Presses a button once the `DoubleTapGuard` around it accepts touches. */
export async function pressGuardedButton(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await pressControl(name);
}

/** Waits for the first request to `route` and returns its body. */
export async function waitForRequestBody(route: string) {
  await waitFor(() => expect(getRequests(route)).not.toHaveLength(0));
  return getRequests(route)[0].body;
}
