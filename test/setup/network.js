// Runs the phone's JavaScript network stack (expo/fetch, whatwg-fetch, abort-controller) over node:http.
const http = require('node:http');

for (const name of ['Headers', 'Request', 'Response'])
  globalThis[name] = jest.requireActual('whatwg-fetch')[name];
Object.assign(
  globalThis,
  (({ AbortController, AbortSignal }) => ({ AbortController, AbortSignal }))(
    require('abort-controller/dist/abort-controller'),
  ),
);
require('expo/src/winter/AbortSignal').installAbortSignalPatch(globalThis.AbortSignal);

const { SharedObject } = globalThis.expo;
class NativeResponse extends SharedObject {
  get _rawHeaders() {
    return this.result.headers;
  }
  get status() {
    return this.result.status;
  }
  get statusText() {
    return '';
  }
  get url() {
    return this.result.url;
  }
  get redirected() {
    return false;
  }
  async startStreaming() {
    return new Uint8Array(this.result.body);
  }
  cancelStreaming() {}
  async arrayBuffer() {
    return new Uint8Array(this.result.body).buffer;
  }
  async text() {
    return this.result.body.toString('utf8');
  }
}
class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }
  start(url, { method, headers }, body) {
    if (new URL(url).hostname !== '127.0.0.1')
      return Promise.reject(new Error(`url must be on 127.0.0.1, received ${url}`));
    return new Promise((resolve, reject) => {
      const rejectWithError = (error) => reject(new Error(error.message));
      this.request = http
        .request(url, { method, headers: Object.fromEntries(headers), agent: false }, (message) => {
          const chunks = [];
          message
            .on('data', (chunk) => chunks.push(chunk))
            .on('error', rejectWithError)
            .on('end', () => {
              this.response.result = {
                url,
                status: message.statusCode,
                headers: Object.entries(message.headers),
                body: Buffer.concat(chunks),
              };
              resolve(this.response);
            });
        })
        .on('error', rejectWithError);
      this.request.end(body ? Buffer.from(body) : undefined);
    });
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
