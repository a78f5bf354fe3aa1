import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';

let lastRequestId = 0;

async function encodeForm(parts) {
  const chunks = [];
  for (const { headers, string, uri } of parts) {
    const entries = Array.isArray(headers) ? headers : Object.entries(headers);
    const headerText = entries
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
    chunks.push(
      `--boundary\r\n${headerText}\r\n`,
      uri ? await readFile(fileURLToPath(uri)) : string,
      '\r\n',
    );
  }
  return Buffer.concat(
    [...chunks, '--boundary--'].map(chunk => Buffer.from(chunk)),
  );
}

async function sendRequest(requestId, { method, url, headers, data }) {
  const emitEvent = (name, ...values) =>
    !Networking.isClosed &&
    DeviceEventEmitter.emit(name, [requestId, ...values]);
  try {
    const requestHeaders = new Headers(headers);
    if (data.formData) {
      requestHeaders.set(
        'content-type',
        `${requestHeaders.get('content-type') ?? 'multipart/form-data'}; boundary=boundary`,
      );
    }
    const body = await (data.formData
      ? encodeForm(data.formData)
      : data.string);
    if (!Networking.isOnline) {
      throw new Error('The Internet connection appears to be offline.');
    }
    const response = await fetch(url, {
      method,
      headers: requestHeaders,
      body,
    });
    const text = await response.text();
    emitEvent(
      'didReceiveNetworkResponse',
      response.status,
      Object.fromEntries(response.headers),
      url,
    );
    emitEvent('didReceiveNetworkData', text);
    emitEvent('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message, false);
  }
}

/** The native half of React Native's XMLHttpRequest. */
export const Networking = {
  isOnline: true,
  // An event after Jest's teardown would crash the worker.
  isClosed: false,
  sendRequest: Platform.select({
    android: (method, url, requestId, headers, data) =>
      sendRequest(requestId, { method, url, headers, data }),
    ios(request, onCreate) {
      onCreate(++lastRequestId);
      sendRequest(lastRequestId, request);
    },
  }),
  abortRequest() {},
  addListener() {},
  removeListeners() {},
};
