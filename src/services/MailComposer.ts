export interface MailMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

/**
 * `sent` means that iOS queued the message. `opened` means that the composer appeared and the
 * outcome is unknown, which is all that Android reports.
 */
export type MailResult = 'sent' | 'opened' | 'cancelled' | 'unavailable';

export interface MailComposer {
  composeMail(message: MailMessage): Promise<MailResult>;
}
