interface CreditGroup {
  topic: 'fixtures' | 'stadiums' | 'map';
  /** A null `license` means that each item has its own. */
  sources: { name: string; license: string | null; url: string }[];
}

export const DATA_CREDITS: CreditGroup[] = [
  {
    topic: 'fixtures',
    sources: [
      { name: 'openfootball', license: 'CC0 1.0', url: 'https://github.com/openfootball' },
      { name: 'OpenLigaDB', license: 'ODbL 1.0', url: 'https://www.openligadb.de' },
      {
        name: 'JLeague Matches Bar Graph, mokekuma-git',
        license: 'CC BY 4.0',
        url: 'https://github.com/mokekuma-git/JLeague_Matches-Bar_Graph',
      },
      {
        name: 'majorleaguesoccer-ical, jbaranski',
        license: 'MIT',
        url: 'https://github.com/jbaranski/majorleaguesoccer-ical',
      },
    ],
  },
  {
    topic: 'stadiums',
    sources: [
      { name: 'Wikidata', license: 'CC0 1.0', url: 'https://www.wikidata.org' },
      { name: 'Wikipedia', license: 'CC BY-SA 4.0', url: 'https://www.wikipedia.org' },
      { name: 'Wikimedia Commons', license: null, url: 'https://commons.wikimedia.org' },
    ],
  },
  {
    topic: 'map',
    sources: [
      {
        name: '© OpenStreetMap contributors',
        license: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { name: 'Natural Earth', license: 'Public domain', url: 'https://www.naturalearthdata.com' },
      { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
      { name: 'Unicode CLDR', license: 'Unicode License v3', url: 'https://cldr.unicode.org' },
      { name: 'Inter', license: 'SIL Open Font License 1.1', url: 'https://rsms.me/inter/' },
    ],
  },
];
