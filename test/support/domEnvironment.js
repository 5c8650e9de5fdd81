const { TestEnvironment } = require('jest-environment-jsdom');

/** jsdom with the Encoding API, which every WebView has. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { TextDecoder, TextEncoder, Uint8Array });
  }
};
