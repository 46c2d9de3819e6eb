import { setStringAsync } from 'expo-clipboard';
import { buildReportMail } from '@/features/report/reportMail';
import type { MailMessage, MailResult } from '@/services/MailComposer';
import type { Systems } from '@/systems/createSystems';
import type { FeedbackStore } from '@/systems/feedback';

async function offerCopy(feedback: FeedbackStore, { recipient, body }: MailMessage): Promise<void> {
  const actionId = await feedback.showDialog({
    title: 'No mail account is set up',
    message: `Copy your report and send it to ${recipient} from any mail app.`,
    actions: [{ id: 'copy', label: 'Copy report' }],
  });
  if (actionId !== 'copy') {
    return;
  }
  const isCopied = await setStringAsync(`To: ${recipient}\n\n${body}`);
  feedback.showToast(
    isCopied
      ? { message: 'Report copied', tone: 'success' }
      : { message: 'Frieze couldn’t copy your report.', tone: 'error' }
  );
}

/** Hands the draft to the mail app. The draft is cleared only when that app has queued it. */
export async function sendReport({
  feedback,
  reportDraft,
  services,
}: Systems): Promise<MailResult> {
  const mail = buildReportMail(reportDraft.draft$.peek(), services);
  const result = await services.mailComposer.composeMail(mail);
  if (result === 'unavailable') {
    await offerCopy(feedback, mail);
  }
  if (result === 'sent') {
    reportDraft.clearDraft();
    feedback.showToast({ message: 'Thank you. Your mail app has your report.', tone: 'success' });
  }
  return result;
}
