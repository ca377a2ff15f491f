import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Tag from 'lucide-react-native/icons/tag';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  Button,
  ConfirmDialog,
  IconButton,
  SelectField,
  Stepper,
} from '../../../src/components/common';
import { AppProviders } from '../../../src/contexts/AppProviders';
import { createFakeDevice } from '../../support/fakeDevice';
import { API_BASE_URL } from '../../support/mockApi';

const findButton = name => screen.findByRole('button', { name });
const pressAndroidBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

function renderControl(control, deviceOptions = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 50, bottom: 34, left: 0, right: 0 }}>
      <AppProviders
        environment={{ apiBaseUrl: API_BASE_URL, deviceServices: createFakeDevice(deviceOptions) }}
      >
        {control}
      </AppProviders>
    </SafeAreaInsetsContext>,
  );
}

describe('Button', () => {
  it('submits once for a double tap', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderControl(<Button label="Pay" onPress={onPress} />);
    const button = await findButton('Pay');

    fireEvent.press(button);
    fireEvent.press(button);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is disabled offline when it requires a connection', async () => {
    renderControl(<Button label="Pay" requiresConnection onPress={jest.fn()} />, {
      isConnected: false,
    });

    expect(await findButton('Pay')).toBeDisabled();
  });
});

it('extends the hit area of a 32-point control to 48 points', async () => {
  renderControl(<IconButton icon={Tag} label="Tag" size={32} onPress={jest.fn()} />);

  expect(await findButton('Tag')).toHaveProp('hitSlop', 8);
});

it('steps a typed value back into its range', async () => {
  const onChangeText = jest.fn();
  renderControl(
    <Stepper label="Spots" value="5,000" min={10} max={1_000} onChangeText={onChangeText} />,
  );

  fireEvent.press(await findButton('Decrease Spots'));

  expect(onChangeText).toHaveBeenCalledWith('1000');
});

it('closes a bottom sheet on Android Back', async () => {
  renderControl(
    <SelectField
      label="Carrier"
      options={[{ value: 'ups', label: 'UPS' }]}
      value={null}
      onChange={jest.fn()}
    />,
  );
  fireEvent.press(await findButton('Carrier: Choose'));
  await screen.findByText('UPS');

  pressAndroidBack();

  await waitFor(() => expect(screen.queryByText('UPS')).toBeNull());
});

describe('ConfirmDialog', () => {
  const dialogProps = {
    isVisible: true,
    icon: Tag,
    title: 'Cancel listing?',
    message: 'It leaves the marketplace.',
    confirmLabel: 'Confirm',
  };

  it('closes on Android Back', async () => {
    const onClose = jest.fn();
    renderControl(<ConfirmDialog {...dialogProps} onConfirm={jest.fn()} onClose={onClose} />);
    await findButton('Confirm');

    pressAndroidBack();

    expect(onClose).toHaveBeenCalled();
  });

  it("shows the server's refusal", async () => {
    const onConfirm = () =>
      Promise.reject({ status: 409, code: 'spots_sold', message: 'A spot is sold.' });
    renderControl(<ConfirmDialog {...dialogProps} onConfirm={onConfirm} onClose={jest.fn()} />);

    fireEvent.press(await findButton('Confirm'));

    expect(await screen.findByRole('alert')).toHaveTextContent('A spot is sold.');
  });
});
