import type { Billing } from '@/services/Billing';
import type { Configuration, DeviceInfo } from '@/services/Configuration';
import type { FileStorage } from '@/services/FileStorage';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { MailComposer } from '@/services/MailComposer';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { PhotoLibrary } from '@/services/PhotoLibrary';
import type { SearchClient } from '@/services/SearchClient';
import type { ShareReceiver } from '@/services/ShareReceiver';
import type { SubjectDetector } from '@/services/SubjectDetector';
import type { SystemFontSource } from '@/services/SystemFontSource';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  billing: Billing;
  configuration: Configuration;
  deviceInfo: DeviceInfo;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  mailComposer: MailComposer;
  photoDecoder: PhotoDecoder;
  photoLibrary: PhotoLibrary;
  searchClient: SearchClient;
  shareReceiver: ShareReceiver;
  subjectDetector: SubjectDetector;
  systemFontSource: SystemFontSource;
}
