import { useValue } from '@legendapp/state/react';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MessageField } from '@/features/report/MessageField';
import { ReportAttachments } from '@/features/report/ReportAttachments';
import { getMessageError, MAX_CONTACT_LENGTH } from '@/features/report/reportMail';
import { sendReport } from '@/features/report/sendReport';
import type { ScreenProps } from '@/features/routes';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { MailResult } from '@/services/MailComposer';
import { showFailureToast } from '@/systems/showFailureToast';

const MAX_ERROR_SUMMARY_LENGTH = 500;

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const systems = useSystems();
  const { draft$, updateDraft, clearDraft } = systems.reportDraft;
  const draft = useValue(draft$);
  const [submitResult, setSubmitResult] = useState<MailResult | 'invalid' | null>(null);
  const { isRunning, runTask } = useExclusiveTask();
  const scrollRef = useRef<ScrollView>(null);
  const { isTall } = useWindowLayout();
  const isSendOutOfView = useKeyboardHeight() > 0 || !isTall;
  const errorSummary = route.params?.errorSummary.slice(0, MAX_ERROR_SUMMARY_LENGTH);

  useEffect(() => {
    if (errorSummary !== undefined) {
      updateDraft({ errorSummary });
    }
  }, [errorSummary, updateDraft]);

  async function submitReport(): Promise<void> {
    if (getMessageError(draft.message) !== null) {
      setSubmitResult('invalid');
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    Keyboard.dismiss();
    setSubmitResult(null);
    const result = await sendReport(systems);
    setSubmitResult(result);
    if (result === 'sent') {
      navigation.goBack();
    }
  }

  function handleSend(): void {
    runTask(submitReport).catch((error) =>
      showFailureToast(systems.feedback, 'open your mail app', error)
    );
  }

  function discardDraft(): void {
    clearDraft();
    setSubmitResult(null);
  }

  return (
    <FormScreen
      title="Report a problem"
      subtitle="It goes to our team from your mail app."
      scrollRef={scrollRef}
      headerAction={
        isSendOutOfView && <Button label="Send" variant="link" size="small" onPress={handleSend} />
      }
    >
      <View>
        <MessageField
          message={draft.message}
          wasSubmitted={submitResult === 'invalid'}
          onChange={(message) => updateDraft({ message })}
        />
        <Text aria-hidden className="my-2 font-semibold">
          Where can we reply? (optional)
        </Text>
        <TextField
          label="Where can we reply? (optional)"
          placeholder="Email or phone"
          value={draft.contact}
          maxLength={MAX_CONTACT_LENGTH}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(contact) => updateDraft({ contact })}
        />
      </View>
      <ReportAttachments />
      {submitResult === 'opened' && (
        <Notice
          icon={Mail}
          message="Finish sending in your mail app. Your draft stays here until you clear it."
          action={{ label: 'Clear draft', onPress: discardDraft }}
        />
      )}
      <Button label="Send" isBusy={isRunning} onPress={handleSend} />
    </FormScreen>
  );
}
