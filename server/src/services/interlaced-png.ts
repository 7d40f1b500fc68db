import { crc32, createInflate, deflateSync } from 'node:zlib';

const SIGNATURE_BYTES = 8;

/** Where each of the seven passes begins, and its steps across and down. */
const PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
] as const;

const SAMPLES_BY_COLOUR_TYPE: Record<number, number> = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };

interface Chunk {
  type: string;
  data: Buffer;
}

/**
 * The first pass of an interlaced PNG is the picture at an eighth of its size. This returns it as a
 * PNG of its own, and throws unless all passes are there. A decoder would hold every pixel for that.
 */
export async function firstPassOf(png: Buffer): Promise<Buffer> {
  const [first, ...chunks] = chunksOf(png);
  const header = Buffer.from(first?.data ?? []);
  const [width, height] = [header.readUInt32BE(0), header.readUInt32BE(4)];
  const pixelBits = header.readUInt8(8) * (SAMPLES_BY_COLOUR_TYPE[header.readUInt8(9)] ?? 0);
  const passBytes = PASSES.map(([left, top, across, down]) => {
    const rowBytes = 1 + Math.ceil((Math.ceil((width - left) / across) * pixelBits) / 8);
    return rowBytes * Math.ceil((height - top) / down);
  });

  const pixels = chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data);
  const rows = Buffer.alloc(passBytes[0] ?? 0);
  const expected = passBytes.reduce((sum, bytes) => sum + bytes);
  let read = 0;
  const inflating = createInflate({ chunkSize: 2 ** 18 }).end(Buffer.concat(pixels));
  for await (const piece of inflating as AsyncIterable<Buffer>) {
    if (read < rows.length) piece.copy(rows, read);
    read += piece.length;
    if (read > expected) break;
  }
  if (read < expected) throw new Error('The PNG ends before its last row');

  header.writeUInt32BE(Math.ceil(width / 8), 0);
  header.writeUInt32BE(Math.ceil(height / 8), 4);
  header.writeUInt8(0, 12);
  const kept = chunks.filter(({ type }) => ['PLTE', 'tRNS', 'eXIf'].includes(type));
  const small = [
    { type: 'IHDR', data: header },
    ...kept,
    { type: 'IDAT', data: deflateSync(rows, { level: 0 }) },
    { type: 'IEND', data: Buffer.alloc(0) },
  ];
  return Buffer.concat([png.subarray(0, SIGNATURE_BYTES), ...small.map(bytesOf)]);
}

function chunksOf(png: Buffer): Chunk[] {
  const chunks: Chunk[] = [];
  for (let start = SIGNATURE_BYTES; start + 8 <= png.length;) {
    const end = start + 8 + png.readUInt32BE(start);
    chunks.push({
      type: png.toString('latin1', start + 4, start + 8),
      data: png.subarray(start + 8, end),
    });
    start = end + 4;
  }
  return chunks;
}

function bytesOf({ type, data }: Chunk): Buffer {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data], data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}
