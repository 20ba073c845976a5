export default async function stopServer() {
  global.previewServerProcess.disconnect();
}
