// As on Hermes, the app has to bring its own Buffer and random bytes.
delete globalThis.Buffer;
delete globalThis.crypto;

// The builds that Metro bundles, in place of those for Node.
jest.mock('buffer', () => jest.requireActual('buffer/'));
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min'));
