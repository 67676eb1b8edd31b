export default async function stopSharedServer() {
  await globalThis.sharedServerProcess.stop();
}
