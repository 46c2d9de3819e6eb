import { composeAsync, isAvailableAsync, type MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { callNative } from '@/native-modules/nativeError';
import type { MailComposer, MailResult } from '@/services/MailComposer';

const IOS_RESULTS: Record<MailComposerStatus, MailResult> = {
  sent: 'sent',
  saved: 'opened',
  undetermined: 'opened',
  cancelled: 'cancelled',
};

export function createMailComposer(): MailComposer {
  return {
    composeMail: ({ recipient, subject, body }) =>
      callNative('compose mail', [], async () => {
        if (!(await isAvailableAsync())) {
          return 'unavailable';
        }
        const { status } = await composeAsync({
          recipients: [recipient],
          subject,
          body,
          isHtml: false,
        });
        // Android reports `sent` whatever the user did.
        return Platform.OS === 'ios' ? IOS_RESULTS[status] : 'opened';
      }),
  };
}
