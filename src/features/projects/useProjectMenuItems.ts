import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ProjectSummary } from '@/document/serialization';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSystems } from '@/hooks/useSystems';
import type { MenuItem } from '@/systems/feedback';
import { promptForProjectName } from '@/systems/promptForProjectName';
import { showFailureToast } from '@/systems/showFailureToast';

export function useProjectMenuItems({ id, name }: ProjectSummary): MenuItem[] {
  const navigation = useNavigation();
  const { entitlement, feedback, projects } = useSystems();
  const isPro = useValue(() => entitlement.entitlement$.get().isPro);
  const { runTask } = useExclusiveTask();

  function runAction(description: string, action: () => Promise<void>): void {
    runTask(action).catch((error) => showFailureToast(feedback, description, error));
  }

  async function renameProject(): Promise<void> {
    const nextName = await promptForProjectName(feedback, name);
    if (nextName !== null) {
      await projects.renameProject(id, nextName);
    }
  }

  async function duplicateProject(): Promise<void> {
    if (!isPro) {
      navigation.navigate('Paywall');
      return;
    }
    await projects.duplicateProject(id);
    feedback.showToast({ message: 'Project duplicated', tone: 'success' });
  }

  async function deleteProject(): Promise<void> {
    const actionId = await feedback.showDialog({
      title: `Delete “${name}”?`,
      message: 'This can’t be undone. Photos and saved slides in your library stay there.',
      actions: [{ id: 'delete', label: 'Delete', variant: 'danger' }],
    });
    if (actionId === 'delete') {
      await projects.deleteProject(id);
    }
  }

  return [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () => runAction('rename this project', renameProject),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      detail: isPro ? undefined : 'Pro',
      onPress: () => runAction('duplicate this project', duplicateProject),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => runAction('delete this project', deleteProject),
    },
  ];
}
