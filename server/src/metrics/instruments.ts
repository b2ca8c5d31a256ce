import type { Device } from '@forereel/core';
import { Counter, Gauge, Histogram } from 'prom-client';
import type { PushResult } from '../context';

const DURATION_BUCKETS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

export const requestDuration = new Histogram({
  name: 'forereel_http_request_duration_seconds',
  help: 'Time to answer an API request.',
  labelNames: ['method', 'route', 'status_code'],
  buckets: DURATION_BUCKETS,
});

export const poolWaitDuration = new Histogram({
  name: 'forereel_pool_wait_seconds',
  help: 'Time spent waiting for a PostgreSQL connection.',
  labelNames: ['pool'],
  buckets: DURATION_BUCKETS,
});

const pushCount = new Counter({
  name: 'forereel_pushes_total',
  help: 'Push attempts, by result and by the reason of a failure.',
  labelNames: ['platform', 'result', 'reason'],
});

export function countPush(platform: Device['platform'], result: PushResult) {
  pushCount.inc(
    result === 'delivered'
      ? { platform, result }
      : { platform, result: 'failed', reason: result },
  );
}

export const oldestDueAlertAge = new Gauge({
  name: 'forereel_oldest_due_alert_age_seconds',
  help: 'How long the oldest alert that is due for an attempt has waited.',
});

export const lastImportAge = new Gauge({
  name: 'forereel_last_import_age_seconds',
  help: 'Time since the last successful import; +Inf before the first.',
});

export const queuedFilmChangeCount = new Gauge({
  name: 'forereel_queued_film_changes',
  help: 'Film changes whose alerts have yet to be planned.',
});
