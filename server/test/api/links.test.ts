import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestDatabase } from '../support/database.js';
import { seedDatabase, WITHOUT_TIME, type SeedData } from '../support/seed.js';
import { setUpTestServer, startTestServer } from '../support/server.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const { pool, url } = setUpTestDatabase();
const api = setUpTestServer(url, {
  environment: {
    PUBLIC_BASE_URL: 'https://floodlit.example/',
    IOS_APP_ID: 'ABCDE12345.app.floodlit.mobile',
    ANDROID_PACKAGE_NAME: 'app.floodlit.mobile',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});

async function getPage(data: SeedData = {}) {
  await seedDatabase(pool, data);
  return api
    .createRequest()
    .get('/stadium/stamford-bridge')
    .expect(200)
    .expect('Content-Type', /html/);
}

async function getVisibleText(data: SeedData): Promise<string> {
  return (await getPage(data)).text
    .replace(/<(head|svg)[\s>].*?<\/\1>/gs, ' ')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

describe('GET /stadium/{id}', () => {
  it('shows a fixture with the date and time at the stadium', async () => {
    const match = { id: 'a', kickoff_utc: '2027-02-01T00:30Z', stadium_utc_offset_minutes: -300 };

    expect(await getVisibleText({ matches: [match] })).toContain(
      'January 2027 London time 31 Sun Chelsea Sunderland Premier League 19:30',
    );
  });

  it.each([
    ['no time', WITHOUT_TIME, 'TBC'],
    ['an unconfirmed time', { kickoff_confirmed: false }, '15:00 TBC'],
    ['a postponement', { status: 'postponed' }, 'Postponed'],
    ['a cancellation', { status: 'cancelled' }, 'Cancelled'],
  ])('marks a match with %s', async (_description, columns, expectedText) => {
    expect(await getVisibleText({ matches: [{ id: 'a', ...columns }] })).toContain(
      `Sunderland Premier League ${expectedText} `,
    );
  });

  it.each([
    'Fixtures can change — confirm with the club before travelling.',
    'Not affiliated with any league or club.',
    'No upcoming matches',
    'href="floodlit://stadium/stamford-bridge"',
    'destination=51.481700%2C-0.191000',
    '<meta property="og:title" content="Stamford Bridge"',
    '<meta property="og:url" content="https://floodlit.example/stadium/stamford-bridge"',
  ])('contains %s', async (expectedText) => {
    expect((await getPage()).text).toContain(expectedText);
  });

  it.each([true, false])('has the sample label only for samples (%s)', async (isSample) => {
    const text = await getVisibleText({
      competitions: [{ id: 'eng1', is_sample: isSample }],
      matches: [{ id: 'a' }],
    });

    expect(text.includes('Sample fixtures')).toBe(isSample);
  });

  it('gives no match count when no match is listed, as the season may be unpublished', async () => {
    expect(await getVisibleText({})).not.toContain('Matches left');
  });

  it.each([
    ['2026-12-26', true],
    ['2026-12-27', false],
  ])('warns of a stale source if the result of %s is missing: %s', async (date, isStale) => {
    const text = await getVisibleText({
      competitions: [
        { id: 'eng1', last_result_date: '2026-12-20', first_missing_result_date: date },
      ],
      matches: [{ id: 'a' }],
    });

    expect(text.includes('Premier League has not changed since 20 December 2026')).toBe(isStale);
  });

  it('counts only scheduled matches, as the app does', async () => {
    const postponedMatch = { id: 'b', status: 'postponed' };

    expect(await getVisibleText({ matches: [{ id: 'a' }, postponedMatch] })).toContain(
      '1 Match left',
    );
  });

  it('credits the photo', async () => {
    const stadium = {
      id: 'stamford-bridge',
      photo_url: 'https://photos.example/a.jpg',
      photo_author: 'Photographer',
      photo_license: 'CC BY 4.0',
    };

    expect(await getVisibleText({ stadiums: [stadium] })).toContain('Photographer · CC BY 4.0');
  });

  it('escapes stored text', async () => {
    const name = '"><script>alert(1)</script>';
    const { text } = await getPage({
      competitions: [{ id: 'eng1', name }],
      stadiums: [
        { id: 'stamford-bridge', name, city: name, photo_url: `https://a.example/${name}` },
      ],
      clubs: [{ id: 'chelsea', name, short_name: name, abbreviation: name, primary_color: name }],
      matches: [{ id: 'a' }],
    });

    expect(text).not.toContain('<script');
  });

  it('links only to web URLs', async () => {
    const { text } = await getPage({ clubs: [{ id: 'chelsea', website_url: 'javascript:a()' }] });

    expect(text).not.toContain('javascript:');
  });

  it('allows its own stylesheet and no script', async () => {
    const { text, headers } = await getPage();
    const stylesheet = /<style>(.*)<\/style>/s.exec(text)?.[1] ?? '';
    const hash = createHash('sha256').update(stylesheet).digest('base64');

    expect(headers['content-security-policy']).toContain(
      `default-src 'none';style-src 'sha256-${hash}'`,
    );
  });

  it('serves the fonts that it refers to', async () => {
    const fontUrls = (await getPage()).text.match(/\/fonts\/[^)]+/g) ?? [];

    expect(fontUrls).not.toEqual([]);
    for (const fontUrl of fontUrls) {
      await api.createRequest().get(fontUrl).expect(200).expect('Content-Type', 'font/woff2');
    }
  });

  it('accepts the tracking parameters that messaging apps append', async () => {
    await seedDatabase(pool);

    await api.createRequest().get('/stadium/stamford-bridge/?fbclid=1&fbclid=2').expect(200);
  });

  it.each(['unknown', '', '%00', '%E0%A4', '%E6%9D%B1', 'a/b'])(
    'shows the not-found page for the id "%s"',
    async (id) => {
      const response = await api.createRequest().get(`/stadium/${id}`);

      expect(response.status).toBe(404);
      expect(response.text).toContain('<h1>Stadium not found</h1>');
    },
  );
});

describe('app link verification', () => {
  it('claims stadium links for the iOS app', async () => {
    await api
      .createRequest()
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /^application\/json/)
      .expect(200, {
        applinks: {
          details: [
            { appIDs: ['ABCDE12345.app.floodlit.mobile'], components: [{ '/': '/stadium/*' }] },
          ],
        },
      });
  });

  it('names the Android package and its certificate', async () => {
    const { body } = await api.createRequest().get('/.well-known/assetlinks.json').expect(200);

    expect(body).toMatchObject([
      { target: { package_name: 'app.floodlit.mobile', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'answers 404 for %s without configuration',
    async (fileName) => {
      const server = await startTestServer(url);

      await server.createRequest().get(`/.well-known/${fileName}`).expect(404);
    },
  );
});
