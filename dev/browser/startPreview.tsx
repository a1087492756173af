import { createRoot } from 'react-dom/client';

import { createEventStream } from '../../src/services/native/eventStream';
import { DEFAULT_DEV_API_PORT } from '../devContext';
import { createPreview } from './createPreview';
import { DesktopLayout } from './DesktopLayout';
import { PhoneScreen } from './PhoneScreen';
import { registerFontFaces } from './registerFontFaces';
import { simulateFontScale } from './simulateFontScale';

const MIN_DESKTOP_WIDTH = 760;

/**
 * Query parameters: `apiPort` is the dev server's port; `link` launches a `godwit://` link;
 * `fontScale` multiplies the text size.
 */
export async function startPreview(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('The preview page has no element with id "root"');
  const root = createRoot(rootElement);
  await registerFontFaces();

  if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
    root.render(<DesktopLayout />);
    return;
  }

  const query = new URLSearchParams(location.search);
  if (query.has('fontScale')) simulateFontScale(Number(query.get('fontScale')));
  const apiUrl = `http://${location.hostname}:${query.get('apiPort') ?? DEFAULT_DEV_API_PORT}`;
  window.godwitPreview = await createPreview(apiUrl, createEventStream(apiUrl), query.get('link'));
  root.render(<PhoneScreen preview={window.godwitPreview} />);
  window.parent.postMessage('previewStarted', location.origin);
}
