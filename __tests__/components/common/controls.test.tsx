import { fireEvent, screen } from '@testing-library/react-native';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconButton,
  Stepper,
  SwitchRow,
  Text,
  TextField,
} from '../../../src/components/common';
import { renderControl } from '../../support/renderControl';

const findButton = name => screen.findByRole('button', { name });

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

it('names a switch with the prop that the native component reads', async () => {
  renderControl(<SwitchRow title="Email updates" value onChange={jest.fn()} />);

  expect(await screen.findByLabelText('Email updates')).toHaveProp('accessibilityLabel');
});

it("makes a field's error a native live region", async () => {
  renderControl(<TextField label="Email" error="Enter an email address." />);

  expect(await screen.findByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('gives text that shrinks to fit no fixed line height', async () => {
  renderControl(<Text adjustsFontSizeToFit>$100,000.00</Text>);

  const { style } = (await screen.findByText('$100,000.00')).props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});
