import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SceneDocument } from '@/rendering/sceneTypes';

export type RouteParams = {
  Start: undefined;
  Picker: { selectedAssetRefs: string[] } | undefined;
  Editor: { projectId: string };
  Projects: undefined;
  Shelf: undefined;
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
  /** `errorSummary` describes the crash that led here. */
  Report: { errorSummary: string } | undefined;
  /** `document` is the work to show; the default is the latest project. */
  Paywall: { document: SceneDocument } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
