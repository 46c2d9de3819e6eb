import { useLayoutEffect, useMemo, useState } from 'react';
import { useSceneFonts } from '@/hooks/useSceneFonts';
import { useStableValue } from '@/hooks/useStableValue';
import { useSystems } from '@/hooks/useSystems';
import type { SceneDocument, SceneResources } from '@/rendering/sceneTypes';
import { getBitmapRequests, type ScreenResolution } from '@/rendering/screenBitmaps';
import { EMPTY_SNAPSHOT } from '@/systems/bitmapSnapshot';

/** Loads what `Scene` needs. An image keeps its previous resolution until the next is decoded. */
export function useSceneResources(
  document: SceneDocument,
  resolution: ScreenResolution
): SceneResources {
  const { images } = useSystems();
  const fonts = useSceneFonts(document.frames);
  const requests = useStableValue(getBitmapRequests(document, resolution));
  const [{ bitmaps, assetErrors }, setSnapshot] = useState(EMPTY_SNAPSHOT);

  // A layout effect, so that a replaced photo is never drawn with its predecessor's bitmap.
  useLayoutEffect(() => images.subscribeToBitmaps(requests, setSnapshot), [images, requests]);

  return useMemo(() => ({ bitmaps, assetErrors, fonts }), [bitmaps, assetErrors, fonts]);
}
