import type { Config } from '../config.js';

/** Returns null unless IOS_APP_ID is set. */
export function buildAppleAppSiteAssociation({ iosAppId }: Config) {
  if (!iosAppId) return null;
  return { applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/stadium/*' }] }] } };
}

/** Returns null unless ANDROID_PACKAGE_NAME is set. */
export function buildAssetLinks({ androidPackageName, androidCertFingerprints }: Config) {
  if (!androidPackageName) return null;
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackageName,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}
