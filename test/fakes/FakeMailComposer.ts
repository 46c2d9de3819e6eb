import type { MailComposer, MailMessage, MailResult } from '@/services/MailComposer';

export interface FakeMailComposer extends MailComposer {
  getComposedMessages(): MailMessage[];
  setMailResult(result: MailResult): void;
}

export function createFakeMailComposer(): FakeMailComposer {
  const messages: MailMessage[] = [];
  let mailResult: MailResult = 'opened';
  return {
    async composeMail(message) {
      if (mailResult !== 'unavailable') {
        messages.push(message);
      }
      return mailResult;
    },
    getComposedMessages: () => messages,
    setMailResult(result) {
      mailResult = result;
    },
  };
}
