/** The preview's entry point: the preview page on a wide window, else the phone alone. */
import { createRoot } from 'react-dom/client';

import { OPTIONS_PARAMETER } from './previewOptions';
import { PreviewPage } from './PreviewPage';
import { startPhone } from './startPhone';

const MIN_PREVIEW_PAGE_WIDTH_PX = 600;

const root = createRoot(document.getElementById('root')!);
const optionsJson = new URLSearchParams(location.search).get(OPTIONS_PARAMETER);

if (optionsJson) {
  startPhone(root, JSON.parse(optionsJson));
} else if (window.innerWidth < MIN_PREVIEW_PAGE_WIDTH_PX) {
  startPhone(root, { isPersistent: true });
} else {
  root.render(<PreviewPage />);
}
