/** What a picker returns for a file with this content. */
export const pickedFile = (storage, name, content = '', overrides = {}) => ({
  name,
  size: Buffer.byteLength(content),
  mimeType: null,
  copyTo: jest.fn((path) => storage.writeFile(path, content)),
  discard: jest.fn(async () => {}),
  ...overrides,
});
