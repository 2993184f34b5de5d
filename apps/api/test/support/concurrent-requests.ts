/** Sends `requestCount` simultaneous requests, spread over `baseUrls`, and returns the statuses. */
export function sendConcurrentRequests(
  baseUrls: string[],
  path: string,
  requestCount: number,
): Promise<number[]> {
  return Promise.all(
    Array.from({ length: requestCount }, async (_, index) => {
      const response = await fetch(`${baseUrls[index % baseUrls.length]}${path}`);
      await response.arrayBuffer();
      return response.status;
    }),
  );
}
