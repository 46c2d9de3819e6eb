export interface Configuration {
  appVersion: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
}

/** What "Attach device info" adds to a report. */
export interface DeviceInfo {
  modelName: string;
  systemName: string;
  systemVersion: string;
}
