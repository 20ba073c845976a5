/** The preview's entry point: the workbench on a wide window, else the phone alone. */
import { createRoot } from 'react-dom/client';

import { OPTIONS_PARAMETER } from './previewOptions';
import { startPhone } from './startPhone';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH_PX = 600;

const root = createRoot(document.getElementById('root')!);
const optionsJson = new URLSearchParams(location.search).get(OPTIONS_PARAMETER);

if (optionsJson) {
  startPhone(root, JSON.parse(optionsJson));
} else if (window.innerWidth < MIN_WORKBENCH_WIDTH_PX) {
  startPhone(root, { isPersistent: true });
} else {
  root.render(<Workbench />);
}
