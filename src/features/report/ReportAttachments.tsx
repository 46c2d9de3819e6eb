import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { formatDeviceInfo } from '@/features/report/reportMail';
import { useSystems } from '@/hooks/useSystems';

/** Shows, word for word, everything that the mail holds besides what the user typed. */
export function ReportAttachments(): ReactNode {
  const { reportDraft, services } = useSystems();
  const { draft$, updateDraft } = reportDraft;
  const { hasDeviceInfo, errorSummary } = useValue(draft$);
  return (
    <View className="rounded-card bg-surface-raised">
      <View className="px-4 pt-1.5 pb-3">
        <SwitchRow
          label="Attach device info"
          isOn={hasDeviceInfo}
          onChange={(isOn) => updateDraft({ hasDeviceInfo: isOn })}
        />
        <Text variant="caption" isMuted>
          Adds: {formatDeviceInfo(services)}
        </Text>
      </View>
      {errorSummary !== null && (
        <View className="border-separator border-t px-4 pb-3">
          <View className="-mr-2 flex-row items-center justify-between">
            <Text className="shrink">Error details</Text>
            <Button
              label="Remove"
              aria-label="Remove error details"
              variant="link"
              size="small"
              onPress={() => updateDraft({ errorSummary: null })}
            />
          </View>
          <Text variant="caption" isMuted>
            {errorSummary}
          </Text>
        </View>
      )}
    </View>
  );
}
