import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import type { Response } from 'express';

/** A body that is serialized, compressed and hashed once, and then sent many times. */
export interface CompressedJson {
  gzipBody: Buffer;
  etag: string;
}

export async function compressJson(body: object): Promise<CompressedJson> {
  const gzipBody = await promisify(gzip)(JSON.stringify(body), { level: 9 });
  return { gzipBody, etag: `W/"${createHash('sha256').update(gzipBody).digest('base64url')}"` };
}

export function sendCompressedJson(response: Response, { gzipBody, etag }: CompressedJson): void {
  response.set({
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'private, no-cache',
    Vary: 'Accept-Encoding',
    ETag: etag,
  });
  if (response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipBody);
  } else {
    response.send(gunzipSync(gzipBody));
  }
}
