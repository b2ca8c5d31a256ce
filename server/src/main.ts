import { parseConfig } from './config';
import { createContext, startServer } from './server';

process.env.TZ = 'UTC';

try {
  const server = await startServer(createContext(parseConfig(process.env)));
  await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.stop();
} catch (error) {
  console.error(`Forereel stopped. ${(error as Error).message || error}`);
  process.exit(1);
}
