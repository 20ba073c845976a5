/** Serves the preview for the browser tests, until the parent process disconnects. */
import { startPreviewServer } from './previewServer';

startPreviewServer().then(server => {
  process.send?.(server.url);
  process.once('disconnect', () => server.close());
});
