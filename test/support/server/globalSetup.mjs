// Jest would compile a .js file to CommonJS, which this ES package cannot load.
import { tsImport } from 'tsx/esm/api';

/** Starts the one server that all Jest tests share. */
export default async function startSharedServer() {
  const { startServerProcess } = await tsImport(
    './startServerProcess.ts',
    import.meta.url,
  );
  const serverProcess = await startServerProcess();
  globalThis.sharedServerProcess = serverProcess;
  process.env.TEST_SERVER_URL = serverProcess.serverUrl;
  process.env.TEST_CONTROL_URL = serverProcess.controlUrl;
}
