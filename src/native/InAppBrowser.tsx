import type { JSX } from 'react';
import { WebView } from 'react-native-webview';
import type { InAppBrowserProps } from '../types/device';

export const InAppBrowser = ({ url, onLoad, onError }: InAppBrowserProps): JSX.Element => (
  <WebView source={{ uri: url }} onLoad={onLoad} onError={onError} />
);
