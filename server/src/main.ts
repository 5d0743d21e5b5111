import { createApp } from './app';
import { parseConfig } from './config';
import { createServerContext } from './createServerContext';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function exitWithError(error: Error): never {
  console.error(error.message || error);
  process.exit(1);
}

async function runServer(): Promise<void> {
  const context = createServerContext(parseConfig(process.env));
  const server = await startServer(context, createApp(context));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      context.logger.info(`Received ${signal}; shutting down`);
      const timeoutError = new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS).unref();
      server.stopServer().catch(exitWithError);
    });
  }
}

runServer().catch(exitWithError);
