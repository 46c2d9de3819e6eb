import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { MailMessage } from '@/services/MailComposer';
import type { Services } from '@/services/Services';
import type { ReportDraft } from '@/systems/reportDraft';

const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_CONTACT_LENGTH = 254;

type ReportServices = Pick<Services, 'configuration' | 'deviceInfo'>;

/** Counts an emoji as one character, and ignores surrounding whitespace. */
export function getMessageLength(message: string): number {
  return countGraphemes(message.trim());
}

export function getMessageError(message: string): string | null {
  const length = getMessageLength(message);
  if (length < MIN_MESSAGE_LENGTH) {
    return `Write at least ${MIN_MESSAGE_LENGTH} characters.`;
  }
  return length > MAX_MESSAGE_LENGTH ? `Keep it to ${MAX_MESSAGE_LENGTH} characters.` : null;
}

export function formatDeviceInfo({ configuration, deviceInfo }: ReportServices): string {
  const { modelName, systemName, systemVersion } = deviceInfo;
  return `Frieze ${configuration.appVersion}, ${modelName}, ${systemName} ${systemVersion}`;
}

export function buildReportMail(draft: ReportDraft, services: ReportServices): MailMessage {
  const contact = draft.contact.trim();
  const paragraphs = [
    draft.message.trim(),
    contact !== '' && `Reply to: ${contact}`,
    draft.errorSummary !== null && `Error details: ${draft.errorSummary}`,
    draft.hasDeviceInfo && `Device: ${formatDeviceInfo(services)}`,
  ];
  return {
    recipient: services.configuration.supportEmail,
    subject: 'Frieze problem report',
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
