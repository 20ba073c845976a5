import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIG_FILE = path.resolve(__dirname, '../preview/vite.config.mts');

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Bundles the preview into a temporary directory and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'santali-keyboard-preview-'));
  const config = {
    configFile: CONFIG_FILE,
    logLevel: 'error',
    build: { outDir, minify: false },
  } as const;
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  return {
    url: server.resolvedUrls!.local[0],
    async close() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
