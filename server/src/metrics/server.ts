import fastify from 'fastify';
import once from 'lodash/once.js';
import { collectDefaultMetrics, register } from 'prom-client';
import { selectOldestDueTime } from '../alerts/delivery/claim';
import type { ServerContext } from '../context';
import { SECOND_MS } from '../time/durations';
import {
  lastImportAge,
  oldestDueAlertAge,
  queuedFilmChangeCount,
} from './instruments';

const registerProcessMetrics = once(collectDefaultMetrics);

function countSecondsBetween(start: Date, end: Date) {
  return (end.getTime() - start.getTime()) / SECOND_MS;
}

async function updateDatabaseGauges({ db, clock }: ServerContext) {
  const now = clock.now();
  const { due_at, imported_at, change_count } = await db
    .selectNoFrom(({ selectFrom, fn }) => [
      selectOldestDueTime(db, now).as('due_at'),
      selectFrom('last_import').select('imported_at').as('imported_at'),
      selectFrom('film_changes')
        .select(fn.countAll().as('count'))
        .as('change_count'),
    ])
    .executeTakeFirstOrThrow();
  oldestDueAlertAge.set(due_at ? countSecondsBetween(due_at, now) : 0);
  lastImportAge.set(
    imported_at ? countSecondsBetween(imported_at, new Date()) : Infinity,
  );
  queuedFilmChangeCount.set(Number(change_count));
}

/** Serves Prometheus text at /metrics. It has a port of its own, so the public proxy never exposes it. */
export function buildMetricsServer(context: ServerContext) {
  registerProcessMetrics();
  return fastify().get('/metrics', async (_request, reply) => {
    await updateDatabaseGauges(context);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
