/** The server answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The API responded with status ${status} and code ${code}`);
    this.name = 'ApiError';
  }
}

/** The device is offline, the server is down or too slow, or a login page answered in its place. */
export class NetworkError extends Error {
  constructor(options?: ErrorOptions) {
    super('The API request got no valid response', options);
    this.name = 'NetworkError';
  }
}

export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}
