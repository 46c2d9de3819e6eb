import type { Configuration, DeviceInfo } from '@/services/Configuration';

export const FAKE_CONFIGURATION: Configuration = {
  appVersion: '1.0.0',
  supportEmail: 'support@frieze.example',
  termsUrl: 'https://frieze.example/terms',
  privacyUrl: 'https://frieze.example/privacy',
};

export const FAKE_DEVICE_INFO: DeviceInfo = {
  modelName: 'Preview phone',
  systemName: 'Preview OS',
  systemVersion: '1.0',
};
