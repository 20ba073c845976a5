import { fork } from 'node:child_process';
import path from 'node:path';

/** Vite is an ES module and Jest transforms to CommonJS, so the server runs in a child process. */
export default async function startServer() {
  const server = fork(
    path.resolve(__dirname, '../../dev/browser/servePreview.ts'),
    {
      execArgv: ['--import', 'tsx'],
      // Under Jest's NODE_ENV, react-native-web would disable its animations.
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
  global.previewServerProcess = server;
  process.env.PREVIEW_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', code =>
      reject(new Error(`The preview server exited with code ${code}`)),
    );
  });
}
