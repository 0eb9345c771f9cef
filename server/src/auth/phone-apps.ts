import { string } from 'yup';

/** The owner's builds of the phone app, which may use this server's passkeys and open its invite links. */
export interface PhoneApps {
  /** The team's id, a dot, and the bundle identifier. */
  iosAppId?: string;
  android?: { packageName: string; fingerprints: string[] };
}

const FINGERPRINT = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

const fingerprintsIn = (setting: string): string[] => setting.toUpperCase().split(/\s*,\s*/);

export const PHONE_APP_FIELDS = {
  APPLE_APP_ID: string().matches(
    /^[A-Z\d]{10}(\.[A-Za-z\d-]+){2,}$/,
    'APPLE_APP_ID must be the team ID and the bundle identifier, such as ABCDE12345.org.example.dojo.',
  ),
  ANDROID_PACKAGE: string()
    .matches(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'ANDROID_PACKAGE must look like org.example.dojo.')
    .when('ANDROID_CERT_SHA256', ([fingerprints], name) =>
      fingerprints ? name.required('ANDROID_CERT_SHA256 needs ANDROID_PACKAGE too.') : name,
    ),
  ANDROID_CERT_SHA256: string().test(
    'fingerprints',
    'ANDROID_CERT_SHA256 must list SHA-256 fingerprints, each 32 pairs such as 14:6D:E9, with commas between them.',
    (value) => !value || fingerprintsIn(value).every((fingerprint) => FINGERPRINT.test(fingerprint)),
  ),
};

export const phoneAppsFrom = ({
  APPLE_APP_ID,
  ANDROID_PACKAGE,
  ANDROID_CERT_SHA256,
}: Partial<Record<keyof typeof PHONE_APP_FIELDS, string>>): PhoneApps => ({
  iosAppId: APPLE_APP_ID,
  android:
    ANDROID_PACKAGE && ANDROID_CERT_SHA256
      ? { packageName: ANDROID_PACKAGE, fingerprints: fingerprintsIn(ANDROID_CERT_SHA256) }
      : undefined,
});

/** An iOS app gives the server's own origin to a passkey. An Android app gives its signing certificate's hash. */
export const androidOrigins = ({ android }: PhoneApps): string[] =>
  (android?.fingerprints ?? []).map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
