// Runs the phone's JavaScript network stack (expo/fetch, whatwg-fetch, abort-controller) over
// node:http, in place of the native transport. Only loopback addresses are reachable.
const http = require('node:http');
const { buffer } = require('node:stream/consumers');

const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
Object.assign(globalThis, { Headers, Request, Response, AbortController, AbortSignal });
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }
  get status() {
    return this.message.statusCode;
  }
  get statusText() {
    return this.message.statusMessage;
  }
  get url() {
    return this.requestUrl;
  }
  get redirected() {
    return false;
  }
  async startStreaming() {
    return new Uint8Array(await buffer(this.message));
  }
  cancelStreaming() {}
  async arrayBuffer() {
    return new Uint8Array(await buffer(this.message)).buffer;
  }
  async text() {
    return (await buffer(this.message)).toString('utf8');
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  /** Like the native transport, resolves on the headers and follows redirects by default. */
  async start(url, init, body) {
    if (new URL(url).hostname !== '127.0.0.1') {
      throw new Error(`url must be on 127.0.0.1, received ${url}`);
    }
    const message = await new Promise((resolve, reject) => {
      const headers = Object.fromEntries(init.headers);
      this.request = http.request(url, { method: init.method, headers, agent: false }, resolve);
      this.request.on('error', (error) => reject(new Error(error.message)));
      this.request.end(body ? Buffer.from(body) : undefined);
    });
    if (init.redirect === 'follow' && message.headers.location) {
      message.resume();
      return this.start(new URL(message.headers.location, url).href, init, body);
    }
    return Object.assign(this.response, { message, requestUrl: url });
  }

  cancel() {
    this.request?.destroy();
  }
}

jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: { NativeRequest, NativeResponse },
}));
// The preset has already loaded expo/fetch against its empty stub, so load a second instance.
jest.isolateModules(() => {
  globalThis.fetch = require('expo/src/winter/fetch').fetch;
});
