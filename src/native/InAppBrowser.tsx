import type { JSX } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { InAppBrowserProps } from '../types/device';

export const InAppBrowser = ({ url, onLoad, onError }: InAppBrowserProps): JSX.Element => (
  <WebView
    source={{ uri: url }}
    // The next member to use this phone must not inherit a PayPal session.
    incognito
    onLoad={onLoad}
    onError={onError}
    // A 4xx page stays, because it can be a challenge that the member has to complete.
    onHttpError={({ nativeEvent: { statusCode } }) => {
      if (statusCode >= 500) {
        onError();
      }
    }}
    onContentProcessDidTerminate={onError}
    onRenderProcessGone={onError}
    // Otherwise a popup replaces the page on iOS and opens invisibly on Android.
    onOpenWindow={({ nativeEvent: { targetUrl } }) => {
      if (targetUrl.startsWith('https://')) {
        void Linking.openURL(targetUrl);
      }
    }}
  />
);
