import { INVITE_PATH } from '@rollbook/core/sync/invite-link';
import { Refusal } from '@rollbook/core/sync/wire';
import type { FastifyInstance } from 'fastify';
import { PUBLIC } from '../auth/authenticate';
import type { PhoneApps } from '../auth/phone-apps';

/** The two files by which a phone believes that an app belongs to this server. */
export function wellKnownRoutes(app: FastifyInstance, { iosAppId, android }: PhoneApps): void {
  app.get('/.well-known/apple-app-site-association', PUBLIC, async () => {
    if (!iosAppId) throw new Refusal('not_found', 'This server names no iOS app. Set APPLE_APP_ID.');
    return {
      webcredentials: { apps: [iosAppId] },
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': INVITE_PATH }] }] },
    };
  });

  app.get('/.well-known/assetlinks.json', PUBLIC, async () => {
    if (!android) {
      throw new Refusal('not_found', 'This server names no Android app. Set ANDROID_PACKAGE and ANDROID_CERT_SHA256.');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ];
  });
}
