import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FORMATS } from '@/document/formats';
import { useEditor } from '@/features/editor/useEditor';
import type { ScreenProps } from '@/features/routes';
import { useMenu } from '@/hooks/useMenu';
import { useSystems } from '@/hooks/useSystems';
import { promptForProjectName } from '@/systems/promptForProjectName';
import { formatCount } from '@/utils/formatCount';

export function ProjectTitle({ disabled }: { disabled: boolean }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { feedback } = useSystems();
  const { project$, applyEdit } = useEditor();
  const name = useValue(() => project$.get().name);
  const summary = useValue(() => {
    const { slideCount, format } = project$.get();
    return `${formatCount(slideCount, 'slide')} · ${FORMATS[format].ratioLabel}`;
  });
  const { anchorRef, openMenu } = useMenu();

  async function renameProject(): Promise<void> {
    const nextName = await promptForProjectName(feedback, name);
    if (nextName !== null) {
      applyEdit((project) => ({ ...project, name: nextName }));
    }
  }

  function openTitleMenu(): void {
    openMenu([
      { label: 'Rename', icon: Pencil, onPress: renameProject },
      // popTo closes the editor, so that Projects never changes a project that is open.
      { label: 'Projects', icon: LayoutGrid, onPress: () => navigation.popTo('Projects') },
    ]);
  }

  return (
    <View className="flex-1 items-start overflow-hidden">
      <Touchable
        ref={anchorRef}
        testID="project-title"
        aria-label={`${name}, ${summary}`}
        disabled={disabled}
        className="min-h-11 max-w-full justify-center pr-2"
        onPress={openTitleMenu}
      >
        <View className="flex-row items-center gap-1">
          <Text
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="shrink"
          >
            {name}
          </Text>
          <Icon icon={ChevronDown} size={16} color="content-muted" />
        </View>
        <Text variant="caption" isMuted numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {summary}
        </Text>
      </Touchable>
    </View>
  );
}
