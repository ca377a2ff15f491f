import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Tag from 'lucide-react-native/icons/tag';
import { Keyboard, Modal } from 'react-native';
import { ConfirmDialog, SelectField } from '../../../src/components/common';
import { navigationRef } from '../../../src/navigation/stack';
import { renderControl } from '../../support/renderControl';

const DIALOG_PROPS = {
  isVisible: true,
  icon: Tag,
  title: 'Cancel listing?',
  message: 'It leaves the marketplace.',
  confirmLabel: 'Confirm',
};

const findButton = name => screen.findByRole('button', { name });
const getModalProps = () => screen.UNSAFE_getByType(Modal).props;
const pressAndroidBack = () => act(() => getModalProps().onRequestClose());

async function openSheet() {
  const options = [{ value: 'ups', label: 'UPS' }];
  renderControl(
    <SelectField label="Carrier" options={options} value={null} onChange={jest.fn()} />,
  );
  fireEvent.press(await findButton('Carrier: Choose'));
  await screen.findByText('UPS');
}

async function openDialog(onConfirm = jest.fn()) {
  const props = { ...DIALOG_PROPS, onConfirm, onClose: jest.fn() };
  renderControl(<ConfirmDialog {...props} />);
  await findButton('Confirm');
  return props;
}

describe.each([
  ['BottomSheet', openSheet],
  ['ConfirmDialog', openDialog],
])('%s', (_name, openModal) => {
  it('dismisses the keyboard on opening', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await openModal();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('is hidden while another screen covers its own', async () => {
    await openModal();

    act(() => navigationRef.navigate('Help'));

    await waitFor(() => expect(getModalProps().visible).toBe(false));
  });
});

it('closes a bottom sheet on Android Back', async () => {
  await openSheet();

  pressAndroidBack();

  await waitFor(() => expect(screen.queryByText('UPS')).toBeNull());
});

it('closes a dialog on Android Back', async () => {
  const { onClose } = await openDialog();

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('blocks touches until the dialog has faded in', async () => {
  const props = await openDialog();
  screen.rerender(<ConfirmDialog {...props} key="reopened" />);

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByTestId('touch-blocker')).toBeNull());
});

it('keeps a dialog open while its request is in flight', async () => {
  const { onClose } = await openDialog(() => new Promise(() => {}));
  fireEvent.press(await findButton('Confirm'));

  pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
});

it('ignores a confirmation while the dialog fades out', async () => {
  const props = await openDialog();
  screen.rerender(<ConfirmDialog {...props} isVisible={false} />);

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(props.onConfirm).not.toHaveBeenCalled();
});

it("shows the server's refusal in the dialog", async () => {
  await openDialog(() =>
    Promise.reject({ status: 409, code: 'spots_sold', message: 'A spot is sold.' }),
  );

  fireEvent.press(await findButton('Confirm'));

  expect(await screen.findByRole('alert')).toHaveTextContent('A spot is sold.');
});
