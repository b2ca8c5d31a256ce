import groupBy from 'lodash/groupBy.js';
import type { Logger } from 'pino';
import type { PushFailure, PushMessage } from '../../../context';

export interface Failure {
  message: PushMessage;
  reason: PushFailure;
  /** The error in the words of gorush, APNs or FCM. */
  detail: string;
}

// APNs reasons, and the messages of FCM and of Google's OAuth library.
const REASON_PATTERNS: [PushFailure, RegExp][] = [
  [
    'invalid_token',
    /Unregistered(?! caller)|ExpiredToken|NotRegistered|InvalidRegistration|not-registered|not a valid FCM registration token|Requested entity was not found/i,
  ],
  ['wrong_environment', /BadDeviceToken/],
  [
    'bad_credentials',
    /ProviderToken$|BadCertificate|BadEnvironmentKey|Forbidden|Topic|SenderId|oauth2|credential|permission/i,
  ],
  ['throttled', /TooMany|quota|capacity|size limit/i],
];

const LIKELY_CAUSES: Record<PushFailure, string> = {
  invalid_token:
    'The app was uninstalled or its token changed. The devices are removed.',
  wrong_environment:
    'APNs does not know these tokens, which are kept. Check ios.production in gorush: store and TestFlight builds need true, and development builds use the sandbox.',
  bad_credentials: 'Check the APNs or FCM key in gorush, and IOS_BUNDLE_ID.',
  platform_disabled:
    'gorush dropped them. Check ios.enabled and android.enabled.',
  throttled:
    'APNs or FCM is limiting the rate, or core.queue_num in gorush is too small.',
  provider_error: 'APNs or FCM failed, or gorush cannot reach it.',
  request_refused: 'gorush refused these notifications even when sent alone.',
  gateway_timeout:
    'gorush did not answer. Check that it runs, and core.worker_num.',
  gateway_error: 'Check that gorush runs at PUSH_GATEWAY_URL.',
};

export function getFailureReason(detail: string): PushFailure {
  return (
    REASON_PATTERNS.find(([, pattern]) => pattern.test(detail))?.[0] ??
    'provider_error'
  );
}

/**
 * APNs answers BadDeviceToken both for a malformed token and for every token of its other
 * environment. The token is at fault only if most of the request's `messageCount` were accepted.
 */
export function resolveBadDeviceTokens(
  failures: Failure[],
  messageCount: number,
) {
  if (failures.length >= messageCount / 2) return failures;
  return failures.map((failure): Failure =>
    failure.reason === 'wrong_environment'
      ? { ...failure, reason: 'invalid_token' }
      : failure,
  );
}

/** Logs one line per platform and reason. */
export function logFailures(logger: Logger, failures: Failure[]) {
  const groups = groupBy(
    failures,
    ({ message, reason }) => `${message.device.platform} ${reason}`,
  );
  for (const [first, ...others] of Object.values(groups)) {
    if (!first) continue;
    const { reason, detail } = first;
    const { platform, push_token } = first.message.device;
    logger[reason === 'invalid_token' ? 'info' : 'error'](
      {
        platform,
        reason,
        count: others.length + 1,
        // A connection error quotes the APNs URL, which ends in the token.
        detail: detail.replaceAll(push_token, '[token]'),
      },
      `Pushes failed. ${LIKELY_CAUSES[reason]}`,
    );
  }
}
