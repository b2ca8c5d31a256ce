import clamp from 'lodash/clamp.js';
import type { PushResult } from '../../context';

const MIN_SIZE = 16;
/** Half of gorush's default queue_num. */
const MAX_SIZE = 4096;
/** Long enough to keep every worker busy, and short enough for an urgent alert to wait behind. */
const TARGET_LATENCY_MS = 2000;
const MIN_BATCHES_IN_FLIGHT = 4;
const MAX_BATCH_SIZE = 500;

const GATEWAY_FAILURES: PushResult[] = ['gateway_timeout', 'gateway_error'];
/** These take no worker's time, so they say nothing about the gateway's speed. */
const UNPROCESSED_RESULTS: PushResult[] = [
  'platform_disabled',
  'request_refused',
];

/** The number of pushes that may be in flight: what the gateway drains in TARGET_LATENCY_MS. */
export class SendWindow {
  size = MIN_SIZE;
  isGatewayFailing = false;

  get batchSize() {
    return Math.min(
      Math.ceil(this.size / MIN_BATCHES_IN_FLIGHT),
      MAX_BATCH_SIZE,
    );
  }

  /** `inFlightCount` is the number of pushes that were in flight when the batch left, its own included. */
  recordBatch(results: PushResult[], inFlightCount: number, latencyMs: number) {
    this.isGatewayFailing = results.some(result =>
      GATEWAY_FAILURES.includes(result),
    );
    if (this.isGatewayFailing) {
      this.size = MIN_SIZE;
    } else if (results.some(result => !UNPROCESSED_RESULTS.includes(result))) {
      this.size = clamp(
        (inFlightCount * TARGET_LATENCY_MS) / latencyMs,
        MIN_SIZE,
        MAX_SIZE,
      );
    }
  }
}
