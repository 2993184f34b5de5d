export type ProviderErrorCode =
  'TIMEOUT' | 'NETWORK_ERROR' | `HTTP_${number}` | 'INVALID_BODY' | 'NO_VALUES' | 'PAUSED';

/** A failed provider request. The `code` is logged, so it never contains request data. */
export class ProviderError extends Error {
  /** When the provider accepts requests again, if it said so. */
  readonly retryAt?: Date;

  constructor(
    readonly code: ProviderErrorCode,
    { retryAt, cause }: { retryAt?: Date; cause?: unknown } = {},
  ) {
    super(`Provider request failed: ${code}`, { cause });
    this.retryAt = retryAt;
  }
}

/** A request that was not sent, because it would exceed a budget that resets at `retryAt`. */
export class QuotaExceededError extends Error {
  constructor(readonly retryAt: Date) {
    super(`Provider quota exceeded until ${retryAt.toISOString()}`);
  }
}
