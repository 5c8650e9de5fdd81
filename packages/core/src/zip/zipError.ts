export type ZipFault =
  'not-a-zip' | 'cut-off' | 'damaged' | 'encrypted' | 'unknown-method' | 'too-large';

/** Something is wrong with the archive itself, and not with the place it is read from. */
export class ZipError extends Error {
  override readonly name = 'ZipError';

  constructor(readonly fault: ZipFault) {
    super(fault);
  }
}
