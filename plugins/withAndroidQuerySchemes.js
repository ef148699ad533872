const { withAndroidManifest } = require('expo/config-plugins');

/**
 * From Android 11, `Linking.canOpenURL` is false for a scheme that the manifest's <queries> omits.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ schemes: string[] }>}
 */
const withAndroidQuerySchemes = (config, { schemes }) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries ?? [];
    const intents = queries.intent ?? [];
    const declaredSchemes = intents.map((intent) => intent.data?.[0]?.$['android:scheme']);
    const addedIntents = schemes
      .filter((scheme) => !declaredSchemes.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));

    manifest.queries = [{ ...queries, intent: [...intents, ...addedIntents] }, ...otherQueries];
    return manifestConfig;
  });

module.exports = withAndroidQuerySchemes;
