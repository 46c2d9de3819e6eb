import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Text } from '@/components/Text';
import { SettingsRow } from '@/features/settings/SettingsRow';

interface LicenseRowProps {
  name: string;
  license: string;
  text: string;
}

export function LicenseRow({ name, license, text }: LicenseRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SettingsRow
        label={name}
        detail={license}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text selectable variant="caption" isMuted className="px-4 pb-4">
          {text}
        </Text>
      )}
    </>
  );
}
