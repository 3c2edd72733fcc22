const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** APP1 (Exif and XMP), APP13 (IPTC) and COM. Each of them can hold a location. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

interface Segment {
  marker: number;
  /** Includes the marker and the length field. */
  bytes: Uint8Array;
}

/** Returns `jpeg` without the segments that describe where, when and how it was taken. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const segments = splitSegments(jpeg).filter(({ marker }) => !METADATA_MARKERS.includes(marker));
  const output = new Uint8Array(segments.reduce((sum, { bytes }) => sum + bytes.length, 0));
  let offset = 0;
  for (const { bytes } of segments) {
    output.set(bytes, offset);
    offset += bytes.length;
  }
  return output;
}

/** Width divided by height. */
export function readJpegAspectRatio(jpeg: Uint8Array): number {
  const frame = splitSegments(jpeg).find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
  if (frame === undefined) throw new Error('jpeg has no start-of-frame segment');
  const [height, width] = [readUint16(frame.bytes, 5), readUint16(frame.bytes, 7)];
  if (width === 0 || height === 0) throw new Error(`jpeg has the size ${width}x${height}`);
  return width / height;
}

/** The last segment runs from the first start-of-scan marker to the end of the file. */
function splitSegments(jpeg: Uint8Array): Segment[] {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    throw new Error('jpeg does not begin with a start-of-image marker');
  }
  const segments: Segment[] = [{ marker: START_OF_IMAGE, bytes: jpeg.subarray(0, 2) }];
  let offset = 2;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker === START_OF_SCAN) return [...segments, { marker, bytes: jpeg.subarray(offset) }];
    if (marker === MARKER_PREFIX) {
      // Any number of fill bytes may precede a marker.
      offset += 1;
    } else {
      const end = offset + 2 + readUint16(jpeg, offset + 2);
      segments.push({ marker, bytes: jpeg.subarray(offset, end) });
      offset = end;
    }
  }
  throw new Error(`jpeg has no marker at offset ${offset}`);
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] ?? 0) * 256 + (bytes[offset + 1] ?? 0);
}
