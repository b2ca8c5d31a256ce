import fastify from 'fastify';

interface Notification {
  notif_id: string;
  tokens: string[];
}

/** Starts a loopback mock of gorush in sync mode. */
export async function startMockGateway() {
  const server = fastify({ forceCloseConnections: true });
  const gateway = {
    url: '',
    mode: 'up' as 'up' | 'failing' | 'hanging',
    requests: [] as Notification[][],
    errorsByToken: new Map<string, string>(),
    close: () => server.close(),
  };

  server.post<{ Body: { notifications: Notification[] } }>(
    '/api/push',
    async ({ body }, reply) => {
      gateway.requests.push(body.notifications);
      if (gateway.mode === 'hanging') return reply;
      if (gateway.mode === 'failing') return reply.code(503).send({});
      const logs = body.notifications.flatMap(({ notif_id, tokens }) =>
        tokens
          .filter(token => gateway.errorsByToken.has(token))
          .map(token => ({
            type: 'failed-push',
            notif_id,
            token,
            error: gateway.errorsByToken.get(token),
          })),
      );
      return { success: 'ok', counts: body.notifications.length, logs };
    },
  );
  gateway.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return gateway;
}
