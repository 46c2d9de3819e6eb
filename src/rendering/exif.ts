import { format } from 'date-fns/format';

const APP0_MARKER = 0xffe0;
const APP1_MARKER = 0xffe1;
const TAGS = {
  exifDirectory: 0x8769,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  colorSpace: 0xa001,
};
const TYPES = { ascii: 2, short: 3, long: 4 };
/** A short is stored in the first half of an entry's value field. */
const SRGB_VALUE = 1 << 16;

// Offsets from the TIFF header. A directory has a 2-byte count, 12 bytes an entry and a 4-byte link.
const ROOT_DIRECTORY_OFFSET = 8;
const EXIF_DIRECTORY_OFFSET = ROOT_DIRECTORY_OFFSET + 2 + 12 + 4;
const STRINGS_OFFSET = EXIF_DIRECTORY_OFFSET + 2 + 3 * 12 + 4;

type Entry = [tag: number, type: number, count: number, valueOrOffset: number];

function encodeShort(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function encodeLong(value: number): number[] {
  return [...encodeShort(value >>> 16), ...encodeShort(value & 0xffff)];
}

function encodeAscii(text: string): number[] {
  return [...text].map((character) => character.charCodeAt(0));
}

function encodeDirectory(entries: Entry[]): number[] {
  const entryBytes = entries.flatMap(([tag, type, count, valueOrOffset]) =>
    [encodeShort(tag), encodeShort(type), encodeLong(count), encodeLong(valueOrOffset)].flat()
  );
  return [...encodeShort(entries.length), ...entryBytes, ...encodeLong(0)];
}

function encodeExifSegment(captureTime: Date): number[] {
  const dateTime = encodeAscii(`${format(captureTime, 'yyyy:MM:dd HH:mm:ss')}\0`);
  const utcOffset = encodeAscii(`${format(captureTime, 'xxx')}\0`);
  const payload = [
    ...encodeAscii('Exif\0\0MM\0*'),
    ...encodeLong(ROOT_DIRECTORY_OFFSET),
    ...encodeDirectory([[TAGS.exifDirectory, TYPES.long, 1, EXIF_DIRECTORY_OFFSET]]),
    ...encodeDirectory([
      [TAGS.dateTimeOriginal, TYPES.ascii, dateTime.length, STRINGS_OFFSET],
      [TAGS.offsetTimeOriginal, TYPES.ascii, utcOffset.length, STRINGS_OFFSET + dateTime.length],
      [TAGS.colorSpace, TYPES.short, 1, SRGB_VALUE],
    ]),
    ...dateTime,
    ...utcOffset,
  ];
  return [...encodeShort(APP1_MARKER), ...encodeShort(payload.length + 2), ...payload];
}

/** Adds EXIF with only the capture time, which galleries sort by, and the sRGB color space. */
export function addCaptureTime(jpegBytes: Uint8Array, captureTime: Date): Uint8Array {
  const segment = encodeExifSegment(captureTime);
  // The segment follows the start marker and, when there is one, the JFIF segment.
  const header = new DataView(jpegBytes.buffer, jpegBytes.byteOffset);
  const offset = header.getUint16(2) === APP0_MARKER ? 4 + header.getUint16(4) : 2;
  const result = new Uint8Array(jpegBytes.length + segment.length);
  result.set(jpegBytes.subarray(0, offset));
  result.set(segment, offset);
  result.set(jpegBytes.subarray(offset), offset + segment.length);
  return result;
}
