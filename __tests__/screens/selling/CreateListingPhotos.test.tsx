import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  mockUploads,
  openReviewStep,
  pickPhotos,
  renderListingForm,
  restartOnListingForm,
  uploadPhotos,
  waitForRequestBody,
} from '../../support/listingForm';
import { createErrorResponse, mockRoute, NETWORK_FAILURE } from '../../support/mockApi';
import { pressControl } from '../../support/renderApp';
import { buildDraft } from '../../support/sellingFixtures';

it('asks for a photo before continuing', async () => {
  await renderListingForm();

  await pressControl('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one photo.');
});

it('lets the picker choose only as many photos as still fit', async () => {
  const device = await renderListingForm();
  await uploadPhotos(device, 3);

  await pressControl('Camera');

  expect(device.photoPicker.pickPhotos).toHaveBeenLastCalledWith('camera', 5);
});

it('offers no picker at eight photos', async () => {
  await uploadPhotos(await renderListingForm(), 8);

  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

it('uploads a failed photo on retry', async () => {
  const device = await renderListingForm();
  mockRoute('POST /media', NETWORK_FAILURE);
  await pickPhotos(device);
  await screen.findByText("Photo 1 didn't upload");
  mockUploads();

  await pressControl('Retry photo 1');

  expect(await screen.findByRole('radio', { name: 'Photo 1, uploaded' })).toBeOnTheScreen();
});

it('names the cause of a refused photo and offers to remove it', async () => {
  const device = await renderListingForm();
  mockRoute(
    'POST /media',
    createErrorResponse(413, 'photo_too_large', 'This photo is larger than 20 MB.'),
  );

  await pickPhotos(device);

  expect(await screen.findByText('This photo is larger than 20 MB.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('resumes an unfinished upload after a restart', async () => {
  const device = await renderListingForm();
  mockRoute('POST /media', NETWORK_FAILURE);
  await pickPhotos(device);
  await screen.findByText("Photo 1 didn't upload");

  await restartOnListingForm(device, 'card.jpg');

  expect(await screen.findByRole('radio', { name: 'Photo 1, uploaded' })).toBeOnTheScreen();
});

it('uploads the photos that were added offline once the connection returns', async () => {
  const device = await renderListingForm(undefined, { isConnected: false });
  mockRoute('POST /media', NETWORK_FAILURE);
  await pickPhotos(device, 2);
  await screen.findByText("2 photos will upload when you're back online.");
  mockUploads();

  act(() => device.setIsConnected(true));

  expect(await screen.findByRole('radio', { name: 'Photo 2, uploaded' })).toBeOnTheScreen();
});

it('returns to the photos from the last step', async () => {
  await openReviewStep();

  await pressControl('Edit photos');

  expect(await screen.findByText('Show your item')).toBeOnTheScreen();
});

it('opens the system settings after permission was denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  const device = await renderListingForm();
  device.photoPicker.pickPhotos.mockResolvedValue({ status: 'permission_denied' });
  await pressControl('Library');

  await pressControl('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['Set cover', ['/c', '/a', '/b', '/d']],
  ['Earlier', ['/a', '/c', '/b', '/d']],
  ['Later', ['/a', '/b', '/d', '/c']],
  ['Remove', ['/a', '/b', '/d']],
])('saves the photos after "%s" on the third as %j', async (toolName, expectedUrls) => {
  mockRoute('GET /listings/listing-1', buildDraft({ photoUrls: ['/a', '/b', '/c', '/d'] }));
  await renderListingForm({ listingId: 'listing-1', mode: 'edit' });
  await pressControl('Photo 3, uploaded', 'radio');

  await pressControl(toolName);
  await pressControl('Save draft');

  expect((await waitForRequestBody('PATCH /listings/listing-1')).photoUrls).toEqual(expectedUrls);
});
