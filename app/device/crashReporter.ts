import { redactEmails } from '@forereel/core';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { Services } from '@/services/types';

// Session, sign-in, calendar and push tokens are all at least this long.
const TOKEN_PATTERN = /[\w-]{40,}/g;

function redactText(text: string) {
  return redactEmails(text).replace(TOKEN_PATTERN, '[token]');
}

function redactError(thrown: unknown) {
  const { name, message, stack } =
    thrown instanceof Error ? thrown : new Error(String(thrown));
  return Object.assign(new Error(redactText(message)), {
    name,
    stack: stack && redactText(stack),
  });
}

export function createCrashReporter(): Services['crashReporter'] {
  // getCrashlytics() installs the handler that reports uncaught errors, which is then wrapped.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );

  return { recordError: error => recordError(crashlytics, redactError(error)) };
}
