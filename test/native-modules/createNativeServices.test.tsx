import { render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createNativeServices } from '@/native-modules/createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/mockFileSystem'));
jest.mock('@react-native-camera-roll/camera-roll', () => require('./support/mockCameraRoll'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [], clearSharedPayloads: jest.fn() }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const createPendingPromise = (): Promise<never> => new Promise(() => {});
  const localModules: Record<string, object> = {
    PhotoDecoder: {},
    SubjectDetector: {},
    StoreBilling: {
      addListener: () => ({ remove: jest.fn() }),
      getEntitlements: createPendingPromise,
      getPurchases: createPendingPromise,
    },
  };
  return {
    ...expo,
    requireNativeModule: (name: string) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

it('starts on the phone services without waiting for the store', async () => {
  render(<App services={createNativeServices()} />);

  expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
});
