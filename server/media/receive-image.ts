import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import sharp from 'sharp';

import { MAX_MEDIA_BYTES } from '~/models/media';

import { HttpError } from '../http-error';

const MAX_IMAGE_PIXELS = 25_000_000;

/** Checked first, so that an upload reaches no decoder but these two. */
const FILE_SIGNATURES: Record<string, RegExp> = { 'image/jpeg': /^ffd8ff/, 'image/png': /^89504e470d0a1a0a/ };
const SIGNATURE_BYTES = 8;

sharp.cache(false);

export function assertMediaSize(byteCount: number): void {
  if (byteCount > MAX_MEDIA_BYTES)
    throw new HttpError('too_large', `The limit is ${MAX_MEDIA_BYTES} bytes per file`);
}

async function isDecodableAs(path: string, contentType: string): Promise<boolean> {
  try {
    const image = sharp(path, { failOn: 'truncated', limitInputPixels: MAX_IMAGE_PIXELS });
    const { format } = await image.metadata();
    await image.resize(8, 8, { fit: 'fill' }).raw().toBuffer();
    return contentType === `image/${format}`;
  } catch {
    return false;
  }
}

/** Streams an upload to `path`, then checks that it is a whole image of the declared type. */
export async function receiveImage(body: Readable, path: string, contentType: string) {
  const hash = createHash('sha256');
  let byteCount = 0;
  let headerHex = '';

  async function* readChunks() {
    // The request stays open after a failure, so that the error reply can be sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (byteCount < SIGNATURE_BYTES) headerHex += chunk.toString('hex', 0, SIGNATURE_BYTES);
      byteCount += chunk.length;
      assertMediaSize(byteCount);
      hash.update(chunk);
      yield chunk;
    }
  }

  await pipeline(readChunks, createWriteStream(path, { mode: 0o600, flush: true }));
  if (!FILE_SIGNATURES[contentType]?.test(headerHex) || !(await isDecodableAs(path, contentType))) {
    throw new HttpError(
      'unsupported_media',
      `The body is not a valid ${contentType} of at most ${MAX_IMAGE_PIXELS} pixels`,
    );
  }
  return { sha256: hash.digest('hex'), byteCount };
}
