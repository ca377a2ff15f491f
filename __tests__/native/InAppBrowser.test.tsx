import { act, screen } from '@testing-library/react-native';
import { BrowserView } from '../../src/components/common';
import { InAppBrowser } from '../../src/native/InAppBrowser';
import { renderControl } from '../support/renderControl';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function loadErrorPage(statusCode: number) {
  renderControl(<BrowserView url="https://provider.test" failureMessage="Try later." />, {
    InAppBrowser,
  });
  await screen.findByLabelText('Loading');
  const { onHttpError, onLoad } = screen.UNSAFE_getByType('WebView').props;
  act(() => {
    onHttpError({ nativeEvent: { statusCode } });
    onLoad();
  });
}

it('replaces a 500 page with the failure message', async () => {
  await loadErrorPage(500);

  expect(screen.getByText('Try later.')).toBeOnTheScreen();
});

it('keeps a 403 page on screen', async () => {
  await loadErrorPage(403);

  expect(screen.queryByText('Try later.')).toBeNull();
});
