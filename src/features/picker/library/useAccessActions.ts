import { useSystems } from '@/hooks/useSystems';

interface AccessAction {
  label: string;
  onPress(): void;
}

/** Returns the two buttons that open the system's own photo access screens. */
export function useAccessActions(): Record<'openSettings' | 'selectMore', AccessAction> {
  const { feedback, services } = useSystems();

  function showErrorToast(): void {
    feedback.showToast({
      message: 'That didn’t open. You can change photo access in your device’s settings.',
      tone: 'error',
    });
  }

  return {
    openSettings: {
      label: 'Open settings',
      onPress: () => services.photoLibrary.openSettings().catch(showErrorToast),
    },
    selectMore: {
      label: 'Select more',
      onPress: () => services.photoLibrary.selectMorePhotos().catch(showErrorToast),
    },
  };
}
