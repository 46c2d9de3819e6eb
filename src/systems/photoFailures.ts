import type { PhotoInfo } from '@/services/PhotoDecoder';
import type { ServiceErrorCode } from '@/services/ServiceError';
import { formatCount } from '@/utils/formatCount';
import { formatList } from '@/utils/formatList';

const MAX_MEGAPIXELS = 250;
const MAX_MEGABYTES = 200;

type PhotoLimit = 'too-many-pixels' | 'too-many-bytes';

export interface PhotoFailure {
  fileName: string | null;
  cause: ServiceErrorCode | PhotoLimit;
}

/** Each completes "The photo is …". */
const CAUSE_TEXTS: Partial<Record<PhotoFailure['cause'], string>> = {
  'too-many-pixels': `larger than ${MAX_MEGAPIXELS} megapixels`,
  'too-many-bytes': `larger than ${MAX_MEGABYTES} MB`,
  'unsupported-file': 'damaged or in a format Frieze can’t open',
  'not-found': 'no longer on this device',
  'cloud-only': 'only in iCloud, which needs a connection',
  'access-denied': 'unavailable until you allow photo access',
};
const DEFAULT_CAUSE_TEXT = 'unreadable right now';

/** Returns the size limit that a photo exceeds, or null when it may be decoded. */
export function getExceededLimit({ width, height, byteCount }: PhotoInfo): PhotoLimit | null {
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    return 'too-many-pixels';
  }
  return byteCount > MAX_MEGABYTES * 1e6 ? 'too-many-bytes' : null;
}

/** True when the file itself is the cause, so that another attempt would fail too. */
export function isPermanentFailure({ cause }: PhotoFailure): boolean {
  return cause === 'unsupported-file' || cause === 'too-many-pixels' || cause === 'too-many-bytes';
}

/** Returns one sentence a cause, which names the files that it applies to. */
export function describePhotoFailures(failures: PhotoFailure[]): string {
  const causes = [...new Set(failures.map(({ cause }) => cause))];
  const sentences = causes.map((cause) => {
    const group = failures.filter((failure) => failure.cause === cause);
    const names = group.flatMap(({ fileName }) => (fileName === null ? [] : `“${fileName}”`));
    if (names.length < group.length) {
      names.push(formatCount(group.length - names.length, 'photo'));
    }
    const verb = group.length === 1 ? 'is' : 'are';
    return `${formatList(names)} ${verb} ${CAUSE_TEXTS[cause] ?? DEFAULT_CAUSE_TEXT}.`;
  });
  return sentences.join(' ');
}
