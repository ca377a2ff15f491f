import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { DateTimePicker } from '../../src/native/DateTimePicker';
import { renderListingForm } from '../support/listingForm';
import { mockRoute } from '../support/mockApi';
import { pressControl } from '../support/renderApp';
import { buildDraft } from '../support/sellingFixtures';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const EVENT_TIME = new Date('2027-03-02T00:30:00Z');

function getOpenAndroidDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

async function closeIosSheet(buttonName: string) {
  fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1));
  await act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

/** What each platform's native picker reports for the member's actions. */
const systemPicker = Platform.select({
  ios: {
    selectTime: () =>
      fireEvent(screen.UNSAFE_getByType('SystemDateTimePicker'), 'valueChange', {}, EVENT_TIME),
    confirmSelection: () => closeIosSheet('Done'),
    cancelSelection: () => closeIosSheet('Close'),
  },
  android: {
    selectTime: () => getOpenAndroidDialog().onValueChange({}, new Date('2027-03-01T17:00:00Z')),
    confirmSelection: () => act(() => getOpenAndroidDialog().onValueChange({}, EVENT_TIME)),
    cancelSelection: () => act(() => getOpenAndroidDialog().onDismiss()),
  },
});

beforeEach(async () => {
  mockRoute('GET /listings/listing-1', buildDraft({ category: 'tickets' }));
  await renderListingForm({ listingId: 'listing-1', mode: 'edit' }, { DateTimePicker });
  await pressControl('Continue');
  await pressControl('Add event date');
  systemPicker.selectTime();
});

it('sets the confirmed date and time', async () => {
  await systemPicker.confirmSelection();

  expect(await screen.findByText('Mar 1, 2027, 7:30 PM')).toBeOnTheScreen();
});

it('sets nothing when cancelled after a selection', async () => {
  await systemPicker.cancelSelection();

  expect(await screen.findByText('Add event date')).toBeOnTheScreen();
});
