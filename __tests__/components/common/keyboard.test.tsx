import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, View } from 'react-native';
import { ActionBar, Screen, ScrollContent, TextField } from '../../../src/components/common';
import { renderControl } from '../../support/renderControl';

const SCREEN_HEIGHT = 844;
const FIRST_SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });

function emitKeyboardEvent(eventName: string, screenY = 544) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

function setHeight(element, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

async function renderForm(screenHeight = SCREEN_HEIGHT) {
  renderControl(
    <Screen>
      <ScrollContent testID="content">
        <TextField label="Comment" multiline />
      </ScrollContent>
      <ActionBar testID="action-bar" />
    </Screen>,
  );
  setHeight(await screen.findByTestId('screen'), screenHeight);
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

describe('Screen', () => {
  it('ends at the top of the keyboard', async () => {
    await renderForm();

    emitKeyboardEvent(FIRST_SHOW_EVENT);

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 });
  });

  it('subtracts the tab bar below it from the overlap', async () => {
    await renderForm(SCREEN_HEIGHT - 80);

    emitKeyboardEvent(FIRST_SHOW_EVENT);

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 220 });
  });

  it('avoids a keyboard that was open before it mounted', async () => {
    emitKeyboardEvent('keyboardDidShow');

    await renderForm();

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 });
  });

  it('regains its height when it mounted while the keyboard was closing', async () => {
    emitKeyboardEvent('keyboardDidShow');
    emitKeyboardEvent('keyboardWillHide');
    await renderForm();

    emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
  });

  it('ignores a keyboard that is reported at screenY 0', async () => {
    await renderForm();

    emitKeyboardEvent(FIRST_SHOW_EVENT, 0);

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('ActionBar', () => {
  it('clears the home indicator', async () => {
    await renderForm();

    expect(screen.getByTestId('action-bar')).toHaveStyle({ paddingBottom: 34 });
  });

  it('drops the bottom inset above the keyboard', async () => {
    await renderForm();

    emitKeyboardEvent(FIRST_SHOW_EVENT);

    expect(screen.getByTestId('action-bar')).toHaveStyle({ paddingBottom: 12 });
  });
});

describe('FormScrollView', () => {
  const { scrollTo } = ScrollView.prototype;

  /** The field spans 400 to 550 of the content, in a scroll view that is 650 high. */
  beforeEach(async () => {
    scrollTo.mockClear();
    View.prototype.measureLayout.mockImplementation((_parent, onSuccess) =>
      onSuccess(0, 400, 358, 150),
    );
    await renderForm();
    // The mock of ScrollView ignores `innerViewRef`.
    screen.getByTestId('content').props.innerViewRef.current = {};
    setHeight(screen.getByTestId('content'), 650);
    fireEvent(screen.getByLabelText('Comment'), 'focus');
  });

  it('does not scroll for a field that is fully visible', () => {
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('scrolls to the end of the focused field when it shrinks', () => {
    setHeight(screen.getByTestId('content'), 350);

    expect(scrollTo).toHaveBeenCalledWith({ y: 208 });
  });

  it('scrolls to the label of a field that does not fit', () => {
    setHeight(screen.getByTestId('content'), 120);

    expect(scrollTo).toHaveBeenCalledWith({ y: 392 });
  });

  it('does not scroll to a field that has lost the focus', () => {
    fireEvent(screen.getByLabelText('Comment'), 'blur');

    setHeight(screen.getByTestId('content'), 350);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
