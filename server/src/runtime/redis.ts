import { Redis, type RedisOptions } from 'ioredis';
import type { CleanupStack } from './cleanupStack';
import type { Logger } from './logger';
import { StartupError } from './startupError';

export interface RedisClients {
  publisher: Redis;
  subscriber: Redis;
  rateLimits: Redis;
}

export async function connectRedis(
  url: string,
  logger: Logger,
  cleanups: CleanupStack,
): Promise<RedisClients> {
  async function connectClient(options: RedisOptions): Promise<Redis> {
    const client = new Redis(url, { lazyConnect: true, ...options });
    client.on('error', error =>
      logger.warn({ error }, 'Redis connection failed'),
    );
    cleanups.add(() => client.disconnect());
    await client.connect().catch(() => {
      throw new StartupError(
        'Cannot connect to Redis. Start it, or correct REDIS_URL.',
      );
    });
    return client;
  }

  return {
    // The Socket.IO adapter does not handle rejected commands, so these two queue during an outage.
    publisher: await connectClient({ maxRetriesPerRequest: null }),
    subscriber: await connectClient({ maxRetriesPerRequest: null }),
    rateLimits: await connectClient({
      enableOfflineQueue: false,
      commandTimeout: 500,
    }),
  };
}
