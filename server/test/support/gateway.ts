import { setTimeout as sleep } from 'node:timers/promises';
import fastify from 'fastify';
import { z } from 'zod';

const PLATFORM_NAMES = { 1: 'ios', 2: 'android' } as const;
const MAX_PAYLOAD_BYTES = 4096;
const MAX_TTL_SECONDS = 28 * 24 * 3600;

// What gorush's JSON binding accepts. It refuses the whole request for one item.
const notificationSchema = z.looseObject({
  notif_id: z.string(),
  tokens: z.array(z.string()).min(1),
  platform: z.literal([1, 2]),
  title: z.string(),
  message: z.string(),
  expiration: z.int().optional(),
  android: z
    .looseObject({
      ttl: z
        .string()
        .regex(/^\d+(\.\d+)?s$/)
        .optional(),
    })
    .optional(),
});
const requestSchema = z.object({
  notifications: z.array(notificationSchema).min(1),
});

type Notification = z.infer<typeof notificationSchema>;

const DEFAULT_SETTINGS = {
  workerCount: 64,
  /** How long APNs or FCM occupies a worker for one token. */
  roundTripMs: 0,
  queueSize: 8192,
  maxNotifications: 100,
  enabledPlatforms: ['ios', 'android'],
  hidesTokens: true,
};

export type GatewaySettings = typeof DEFAULT_SETTINGS;

/** The checks that APNs and FCM make of every payload. */
function getPayloadError({
  platform,
  title,
  message,
  data,
  android,
}: Notification) {
  if (
    Buffer.byteLength(JSON.stringify({ title, message, data })) >
    MAX_PAYLOAD_BYTES
  ) {
    return platform === 1 ? 'PayloadTooLarge' : 'Android message is too big';
  }
  if (parseFloat(android?.ttl ?? '0') > MAX_TTL_SECONDS) {
    return 'Request contains an invalid argument.';
  }
  return undefined;
}

/**
 * Starts a loopback simulation of gorush with `core.sync`, modelled on its router/server.go. Its
 * workers share one queue, which they finish even when the caller has disconnected.
 */
export async function startMockGateway(
  settings: Partial<GatewaySettings> = {},
) {
  const server = fastify({ forceCloseConnections: true });
  let resumption = Promise.resolve();
  const gateway = {
    ...DEFAULT_SETTINGS,
    ...settings,
    url: '',
    /** Answers 503, as a proxy does while gorush is down. */
    isDown: false,
    /** Tokens for which the whole request is refused. */
    refusedTokens: new Set<string>(),
    /** What APNs or FCM answers for a token. */
    errorsByToken: new Map<string, string>(),
    /** A failure of gorush's FCM client, which it logs without a token. */
    fcmClientError: '',
    requests: [] as Notification[][],
    /** What APNs and FCM accepted, with its performance.now() time. */
    pushes: [] as { id: string; token: string; title: string; time: number }[],
    backlog: 0,
    maxBacklog: 0,
    /** Stalls the workers, and returns a function that resumes them. */
    pause() {
      let resume = () => {};
      resumption = new Promise(resolve => (resume = resolve));
      return resume;
    },
    close: () => server.close(),
  };

  // Computing each end time keeps late timers from lowering the capacity.
  const workerEndTimes: number[] = [];
  async function occupyWorker(durationMs: number) {
    const freeTime =
      workerEndTimes.length < gateway.workerCount ? 0 : workerEndTimes.shift();
    const endTime = Math.max(freeTime ?? 0, performance.now()) + durationMs;
    workerEndTimes.push(endTime);
    gateway.backlog += 1;
    gateway.maxBacklog = Math.max(gateway.maxBacklog, gateway.backlog);
    await sleep(Math.max(endTime - performance.now(), 0));
    await resumption;
    gateway.backlog -= 1;
  }

  /** Resolves to the log entries, which only failures have. */
  async function sendNotification(notification: Notification) {
    const { notif_id, tokens, platform, title, message } = notification;
    const createLog = (token: string, error: string) => ({
      notif_id,
      type: 'failed-push',
      platform: PLATFORM_NAMES[platform],
      token: gateway.hidesTokens ? '*'.repeat(token.length) : token,
      message,
      error,
    });
    if (gateway.backlog >= gateway.workerCount + gateway.queueSize) {
      return tokens.map(token =>
        createLog(token, 'golang-queue: maximum size limit reached'),
      );
    }
    await occupyWorker(gateway.roundTripMs * tokens.length);
    if (platform === 2 && gateway.fcmClientError) {
      return [
        createLog(
          '',
          `fcm service send message error: ${gateway.fcmClientError}`,
        ),
      ];
    }
    return tokens.flatMap(token => {
      const error =
        gateway.errorsByToken.get(token) ?? getPayloadError(notification);
      if (error) return createLog(token, error);
      gateway.pushes.push({
        id: notif_id,
        token,
        title,
        time: performance.now(),
      });
      return [];
    });
  }

  server.post('/api/push', async ({ body }, reply) => {
    const refuseRequest = (message: string) =>
      reply.code(400).send({ code: 400, message });
    const notifications = requestSchema.safeParse(body).data?.notifications;
    if (!notifications) return refuseRequest('Missing notifications field.');
    gateway.requests.push(notifications);
    if (gateway.isDown) return reply.code(503).send();
    if (notifications.length > gateway.maxNotifications) {
      return refuseRequest(
        `Number of notifications(${notifications.length}) over limit(${gateway.maxNotifications})`,
      );
    }
    if (
      notifications.some(({ tokens }) =>
        tokens.some(token => gateway.refusedTokens.has(token)),
      )
    ) {
      return refuseRequest('Missing notifications field.');
    }
    const enabled = notifications.filter(({ platform }) =>
      gateway.enabledPlatforms.includes(PLATFORM_NAMES[platform]),
    );
    const logs = await Promise.all(enabled.map(sendNotification));
    return {
      success: 'ok',
      counts: enabled.flatMap(({ tokens }) => tokens).length,
      logs: logs.flat(),
    };
  });
  gateway.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return gateway;
}

export type MockGateway = Awaited<ReturnType<typeof startMockGateway>>;
