import type { ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';

/** In order: each pattern sees the text that the earlier ones have left. */
const SENSITIVE_PATTERNS = [
  // Query strings hold sign-in tokens, search text and coordinates.
  /[?#][\w%.-]+=\S*/g,
  /Bearer \S+/gi,
  // E-mail addresses, also percent-encoded.
  /[^\s"<>(),:;]+(?:@|%40)[^\s"'<>(),:;]+/g,
  // Ids, share tokens and session tokens.
  /[\w-]{32,}/g,
  // Any decimal number can be a coordinate, also in the name of a cache file.
  /-?\d{1,3}\.\d+/g,
];

function scrubText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text);
}

/** Removes tokens, e-mail addresses and coordinates. Stack frames stay, for symbolication. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: event.message && scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && scrubText(exception.value),
      })),
    },
  };
}
