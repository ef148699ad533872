import { selectLanguage } from './languages';

describe('selectLanguage', () => {
  it.each([
    [['de-CH'], 'de', 'de-CH'],
    [['pt-BR'], 'pt', 'pt-BR'],
    [['es-419'], 'es', 'es-419'],
    [['it'], 'it', 'it'],
    [['fr-Latn-BE'], 'fr', 'fr-BE'],
    [['en-US-u-mu-celsius-nu-arab'], 'en', 'en-US'],
    [['de-u-fw-mon'], 'de', 'de'],
    [['zh-Hans-CN', 'fr-FR', 'en-GB'], 'fr', 'fr-FR'],
  ])('selects from %j the language %s with the tag %s', (languageTags, code, tag) => {
    expect(selectLanguage(languageTags)).toEqual({ code, tag });
  });

  it.each([[['ja-JP']], [['frr-DE']], [['']], [[]]])('falls back to English for %j', (tags) => {
    expect(selectLanguage(tags)).toEqual({ code: 'en', tag: 'en' });
  });
});
