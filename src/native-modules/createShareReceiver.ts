import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import isEqual from 'fast-deep-equal';
import { Linking } from 'react-native';
import { addForegroundListener } from '@/native-modules/addForegroundListener';
import { callNative } from '@/native-modules/nativeError';
import type { SharedFile, ShareReceiver } from '@/services/ShareReceiver';
import type { PhotoDecoderModule } from '../../modules/photo-decoder';

/** expo-sharing opens the app with this link at each share. */
const SHARE_LINK_SUFFIX = '://expo-sharing';

// The resolved variant of this call is avoided: it would fetch a shared link over the network.
function getSharedUris(): string[] {
  return getSharedPayloads()
    .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
    .map((payload) => payload.value);
}

export function createShareReceiver(
  decoderModule: Pick<PhotoDecoderModule, 'getFileName'>
): ShareReceiver {
  let lastReadUris: string[] = [];

  async function describeFile(uri: string): Promise<SharedFile> {
    const lastSegment = uri.slice(uri.lastIndexOf('/') + 1);
    if (uri.startsWith('content://')) {
      return { uri, fileName: (await decoderModule.getFileName(uri)) ?? lastSegment };
    }
    return { uri, fileName: decodeURIComponent(lastSegment) };
  }

  function getSharedFiles(): Promise<SharedFile[]> {
    lastReadUris = getSharedUris();
    return Promise.all(lastReadUris.map(describeFile));
  }

  async function clearSharedFiles(): Promise<void> {
    // A share that arrived during the import has replaced the one that was read, and must stay.
    if (isEqual(getSharedUris(), lastReadUris)) {
      clearSharedPayloads();
    }
  }

  return {
    getSharedFiles: () => callNative('read the shared files', [], getSharedFiles),
    clearSharedFiles: () => callNative('clear the shared files', [], clearSharedFiles),
    addShareListener(listener) {
      const removeForegroundListener = addForegroundListener(listener);
      const linkSubscription = Linking.addEventListener('url', ({ url }) => {
        if (url.endsWith(SHARE_LINK_SUFFIX)) {
          listener();
        }
      });
      return () => {
        removeForegroundListener();
        linkSubscription.remove();
      };
    },
  };
}
