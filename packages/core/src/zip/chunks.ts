/** On a phone each read and write blocks the JS thread, and so does the CRC of what it moved. */
export const CHUNK_BYTES = 256 * 1024;

export type ByteSink = (chunk: Uint8Array) => void | Promise<void>;

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const [first] = pieces;
  if (first && pieces.length === 1 && first.length === first.buffer.byteLength) return first;
  const joined = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

/** Gathers small pieces, so that the sink gets few chunks, each with a buffer of its own. */
export class Gatherer {
  private readonly full: Uint8Array[] = [];
  private pieces: Uint8Array[] = [];
  private gathered = 0;

  constructor(private readonly sink: ByteSink) {}

  add(piece: Uint8Array): void {
    this.pieces.push(piece);
    this.gathered += piece.length;
    if (this.gathered >= CHUNK_BYTES) this.closeChunk();
  }

  async passFullChunks(): Promise<void> {
    for (const chunk of this.full.splice(0)) await this.sink(chunk);
  }

  passAll(): Promise<void> {
    if (this.gathered > 0) this.closeChunk();
    return this.passFullChunks();
  }

  private closeChunk(): void {
    this.full.push(joinBytes(this.pieces));
    this.pieces = [];
    this.gathered = 0;
  }
}
