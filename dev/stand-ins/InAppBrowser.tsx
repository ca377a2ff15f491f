import type { JSX } from 'react';
import type { InAppBrowserProps } from '../../src/types/device';

export const InAppBrowser = ({ url, onLoad, onError }: InAppBrowserProps): JSX.Element => (
  <iframe
    className="in-app-browser"
    title="In-app browser"
    src={url}
    // A frame fires `load` for an error page too, so a separate request checks the address.
    onLoad={() => void fetch(url, { method: 'HEAD', mode: 'no-cors' }).then(onLoad, onError)}
  />
);
