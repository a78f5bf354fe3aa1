import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json, text } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { MAX_UPLOAD_BYTES } from '@estatecrew/domain/core/media.js';
import { expect } from 'expect';
import sharp from 'sharp';
import { createJpeg } from '../../support/apiClient.js';
import {
  createNoiseJpeg,
  ORDER,
  repeatInParallel,
  requestUpload,
} from '../../support/operations.js';
import { startProductionServer } from '../../support/productionServer.js';

const MEBIBYTE = Buffer.alloc(1024 * 1024, ' ');
const HEAP_LIMIT_MIB = 256;
const FILE_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

async function readRejection(request) {
  const [response] = await once(request, 'response');
  return [response.statusCode, (await json(response)).error.code];
}

async function* generateBody(prefix) {
  yield Buffer.from(prefix);
  for (let index = 0; index <= HEAP_LIMIT_MIB; index++) {
    yield MEBIBYTE;
  }
}

/** A small JPEG whose frame header declares `sidePx` by `sidePx` pixels. */
async function createJpegDeclaring(sidePx) {
  const jpeg = await createJpeg();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(sidePx, frameOffset + 5);
  jpeg.writeUInt16BE(sidePx, frameOffset + 7);
  return jpeg;
}

describe(
  `limits of a server with a ${HEAP_LIMIT_MIB} MiB heap`,
  { timeout: 600_000 },
  () => {
    let server;
    let manager;
    before(async () => {
      server = await startProductionServer({
        NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MIB}`,
      });
      ({ manager } = await server.createCommunity());
    });
    after(() => server.close());

    const getHeaders = overrides => ({
      Authorization: `Bearer ${manager.accessToken}`,
      'X-Project-Id': manager.projectId,
      'Content-Type': 'application/json',
      ...overrides,
    });

    async function postRawBody(path, body, headers) {
      const response = await fetch(server.url + path, {
        method: 'POST',
        body,
        duplex: 'half',
        headers: getHeaders(headers),
      });
      return { status: response.status, body: await response.json() };
    }

    const uploadBytes = async bytes => requestUpload(manager, await bytes);

    for (const [description, sendRequest] of Object.entries({
      'a JSON body of 1 MiB': () =>
        manager.request('POST', '/orders', {
          ...ORDER,
          description: `${MEBIBYTE}`,
        }),
      'a chunked JSON body larger than the heap': () =>
        postRawBody('/orders', generateBody('{')),
      'a gzip body that unpacks to twice the heap': () =>
        postRawBody(
          '/orders',
          Buffer.concat(Array(2 * HEAP_LIMIT_MIB).fill(gzipSync(MEBIBYTE))),
          {
            'Content-Encoding': 'gzip',
          },
        ),
      'a file one byte over the limit': () =>
        uploadBytes(Buffer.alloc(MAX_UPLOAD_BYTES + 1)),
      'a chunked file larger than the heap': () =>
        postRawBody('/media', generateBody(FILE_PART_HEADER), {
          'Content-Type': 'multipart/form-data; boundary=b',
        }),
      'an image just over 25 megapixels': () =>
        uploadBytes(createJpegDeclaring(5001)),
      'a progressive image over 12.5 megapixels': async () =>
        uploadBytes(
          sharp(await createJpeg('teal', 3600, 3600))
            .jpeg({ progressive: true })
            .toBuffer(),
        ),
      'an image of 3,600 megapixels': () =>
        uploadBytes(createJpegDeclaring(60_000)),
    })) {
      it(`rejects ${description} with 413`, async () => {
        expect(await sendRequest()).toMatchObject({
          status: 413,
          body: { error: { code: 'too_large' } },
        });
      });
    }

    for (const [description, createBytes] of Object.entries({
      'an empty file': () => '',
      'an SVG': () =>
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      'a truncated JPEG': async () =>
        (await createNoiseJpeg()).subarray(0, 9000),
    })) {
      it(`rejects ${description} with 415`, async () => {
        expect((await uploadBytes(createBytes())).status).toBe(415);
      });
    }

    for (const [path, contentType, prefix] of [
      ['/orders', 'application/json', '{'],
      ['/media', 'multipart/form-data; boundary=b', FILE_PART_HEADER],
    ]) {
      for (const Connection of ['keep-alive', 'close']) {
        const openRequest = headers =>
          http.request(server.url + path, {
            method: 'POST',
            headers: getHeaders({
              'Content-Type': contentType,
              Connection,
              ...headers,
            }),
          });
        const body = Buffer.from(prefix.padEnd(2 * MAX_UPLOAD_BYTES));

        it(`rejects a declared gigabyte at ${path} before receiving it (${Connection})`, async () => {
          const request = openRequest({ 'Content-Length': 2 ** 30 });
          request.flushHeaders();
          expect(await readRejection(request)).toEqual([413, 'too_large']);
          request.destroy();
        });

        it(`rejects a chunked body at ${path} before its end (${Connection})`, async () => {
          const request = openRequest();
          request.write(body);
          expect(await readRejection(request)).toEqual([413, 'too_large']);
          request.destroy();
        });
      }
    }

    it('lets a client that reads only after sending its whole body read the 413', async () => {
      const body = Buffer.alloc(2 * MAX_UPLOAD_BYTES, ' ');
      const { hostname, port } = new URL(server.url);
      const socket = net.connect(port, hostname);
      socket.write(
        `POST /orders HTTP/1.1\r\nHost: ${hostname}\r\nConnection: close\r\n` +
          `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
      );
      await promisify(socket.write).call(socket, body);
      expect(await text(socket)).toMatch(/^HTTP\/1.1 413 [^]*too_large/);
    });

    it('rejects a body that is not JSON with 415', async () => {
      const { status } = await postRawBody('/orders', JSON.stringify(ORDER), {
        'Content-Type': 'application/x-www-form-urlencoded',
      });
      expect(status).toBe(415);
    });

    it('accepts parallel uploads of the largest size', async () => {
      const bytes = Buffer.concat([await createJpeg()], MAX_UPLOAD_BYTES);
      const responses = await repeatInParallel(8, () => uploadBytes(bytes));
      expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(201));
    });

    for (const format of ['jpeg', 'png', 'webp']) {
      it(`stores a large ${format} as a JPEG of 1600 px without its metadata`, async () => {
        const bytes = await sharp(await createJpeg('teal', 2400, 1200))
          .withExif({ IFD0: { Artist: 'Resident' } })
          .toFormat(format)
          .toBuffer();
        const stored = await manager.get(
          `/media/${await manager.uploadPhoto(bytes)}`,
        );
        const metadata = await sharp(stored).metadata();
        expect(metadata).toMatchObject({
          format: 'jpeg',
          width: 1600,
          height: 800,
        });
        expect(metadata.exif).toBeUndefined();
      });
    }
  },
);
