import { screen, waitFor } from '@testing-library/react-native';
import { Row } from '../../../src/components/common/Layout';
import { Text } from '../../../src/components/common/Text';
import { SpotTile } from '../../../src/components/spots/SpotTile';
import { buildHolds, buildSpotGrid } from '../../support/buyingFixtures';
import { getRequests, mockRoute } from '../../support/mockApi';
import { pressControl } from '../../support/renderApp';
import { deferResponse, GRID_ROUTE, HOLD_ROUTE, renderSpotPicker } from '../../support/spotPicker';

/** Wraps the real component in a spy, whose calls are its renders. */
function mockRenderSpy(modulePath: string, componentName: string) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [componentName]: jest.fn(actualModule[componentName]) };
}

jest.mock('../../../src/components/common/Layout', () =>
  mockRenderSpy('../../../src/components/common/Layout', 'Row'),
);
jest.mock('../../../src/components/common/Text', () =>
  mockRenderSpy('../../../src/components/common/Text', 'Text'),
);
jest.mock('../../../src/components/spots/SpotTile', () =>
  mockRenderSpy('../../../src/components/spots/SpotTile', 'SpotTile'),
);

const listRenderedProps = component => component.mock.calls.map(([props]) => props);
const listRenderedSpotNumbers = () => listRenderedProps(SpotTile).map(props => props.spotNumber);

/** Identifies each rendered row of the grid by the number of its first spot. */
const listRenderedGridRows = () =>
  listRenderedProps(Row).flatMap(props => props.children?.[0]?.props?.spotNumber ?? []);

const waitForPoll = (pollCount = getRequests(GRID_ROUTE).length) =>
  waitFor(() => expect(getRequests(GRID_ROUTE).length).toBeGreaterThan(pollCount));

async function renderLargeGrid(grid = {}) {
  await renderSpotPicker(grid, { spotCount: 1_000 });
  await waitForPoll();
  jest.clearAllMocks();
}

async function pickFirstSpot() {
  mockRoute(HOLD_ROUTE, () => {
    mockRoute(GRID_ROUTE, buildSpotGrid({ activeHolds: buildHolds([1]) }));
    return { activeHolds: buildHolds([1]) };
  });
  await pressControl('Spot 1, free');
  await screen.findByRole('timer');
}

it('mounts only the first rows of 1,000 spots', async () => {
  await renderLargeGrid();

  expect(screen.getAllByLabelText(/^Spot \d+,/).length).toBeLessThanOrEqual(200);
});

it('renders one row and one cell, once, for a tap', async () => {
  await renderLargeGrid();

  await pickFirstSpot();

  expect(listRenderedGridRows()).toEqual([1]);
  expect(listRenderedSpotNumbers()).toEqual([1]);
});

it('renders the footer but not the header or legend for a tap', async () => {
  await renderLargeGrid();

  await pickFirstSpot();

  const renderedTexts = listRenderedProps(Text).map(props => props.children);
  expect(renderedTexts).toContain('for 1 spot');
  expect(renderedTexts).not.toContain('Pick spots');
  expect(renderedTexts).not.toContain('Your pick');
});

it('renders no cell for a poll with no change', async () => {
  await renderLargeGrid({ soldNumbers: [1, 2], heldNumbers: [3], activeHolds: buildHolds([4]) });

  // The second poll starts only after the first has been answered.
  await waitForPoll();
  await waitForPoll();

  expect(listRenderedSpotNumbers()).toEqual([]);
});

it('renders only the countdown text for a tick', async () => {
  await renderLargeGrid({ activeHolds: buildHolds([4]) });
  const sendPollResponse = deferResponse(GRID_ROUTE);
  await waitForPoll();
  await waitForTick();
  jest.clearAllMocks();

  await waitForTick();

  expect(new Set(listRenderedProps(Text).map(props => props.role))).toEqual(new Set(['timer']));
  expect(Row).not.toHaveBeenCalled();
  sendPollResponse(buildSpotGrid());
});

function waitForTick() {
  const getCountdownText = () => screen.getByText(/^\d:\d\d$/).props.children;
  const previousText = getCountdownText();
  return waitFor(() => expect(getCountdownText()).not.toBe(previousText));
}
