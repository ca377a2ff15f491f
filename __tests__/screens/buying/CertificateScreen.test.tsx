import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  buildCertificate,
  buildCertificateEntries,
  buildDrawnListing,
} from '../../support/buyingFixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const TWO_ENTRIES = [
  { spotNumber: 1, purchaseTxnId: 'txn-a', isOwn: false },
  { spotNumber: 2, purchaseTxnId: 'txn-b', isOwn: true },
];

function renderCertificate(overrides = {}) {
  mockRoute('GET /listings/listing-1', buildDrawnListing());
  mockRoute('GET /listings/listing-1/certificate', buildCertificate(overrides));
  return renderApp('Certificate', { listingId: 'listing-1' });
}

it('shows the result and who signed it', async () => {
  await renderCertificate();

  expect(await screen.findByText('17, from 1 to 100')).toBeOnTheScreen();
  expect(screen.getByText('@maya_k')).toBeOnTheScreen();
  expect(screen.getByText('Test random source')).toBeOnTheScreen();
  expect(screen.getByText('4820193')).toBeOnTheScreen();
  expect(screen.getByText('992e3b7d8f41a6c0')).toBeOnTheScreen();
});

it('shows the whole signature as selectable text on request', async () => {
  const signature = 'A'.repeat(684);
  await renderCertificate({ signature });

  await pressControl('Show all: Signature');

  expect(screen.getByText(signature)).toHaveProp('selectable', true);
});

it("marks the viewer's entry and the winning entry", async () => {
  await renderCertificate({ entries: TWO_ENTRIES, randomValue: 1 });

  const [firstRow, secondRow] = await screen.findAllByRole('listitem');

  expect(firstRow).toHaveTextContent('Spot 1Winnertxn-a');
  expect(secondRow).toHaveTextContent('Spot 2Yourstxn-b');
});

it("filters 1,000 entries to the viewer's own", async () => {
  await renderCertificate({ entries: buildCertificateEntries(1_000, [998]) });

  await pressControl('Your 1', 'radio');

  expect(screen.getByRole('listitem')).toHaveTextContent(/^Spot 998/);
});

it('exports the entries in the form that was hashed', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderCertificate({ entries: TWO_ENTRIES });

  await pressControl('Export entries');

  expect(shareSpy).toHaveBeenCalledWith({ message: '1,txn-a\n2,txn-b\n' });
});

it('shares a link to the certificate', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderCertificate();

  await pressControl('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Check this result on Spotlot: spotlot://listings/listing-1/certificate',
  });
});

it('opens the listing', async () => {
  await renderCertificate();

  await pressControl(/Rookie card/);

  expect(getCurrentRoute().name).toBe('ListingDetail');
});

it("opens the provider's page in the in-app browser", async () => {
  await renderCertificate();

  await pressControl('Verify');

  expect(await screen.findByTestId('in-app-browser')).toHaveProp(
    'url',
    'http://api.spotlot.test/verification',
  );
});

it('keeps the certificate data visible when that page fails to load', async () => {
  await renderCertificate();
  await pressControl('Verify');

  fireEvent(await screen.findByTestId('in-app-browser'), 'error');

  expect(await screen.findByText("The page didn't load")).toBeOnTheScreen();
  expect(screen.getByText('4820193')).toBeOnTheScreen();
});
