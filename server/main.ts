// Usage: npm run server. docs/server.md lists the environment variables.
import { readServerConfig } from './config';
import { exitWithError } from './describeError';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(readServerConfig(process.env), process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().catch(exitWithError));
  }
}

runServer().catch(exitWithError);
