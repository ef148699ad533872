import type { Schemas } from '../api.js';
import { getCountryName } from '../places/countries.js';
import { renderShield, renderStadiumIllustration } from './artwork.js';
import { renderFixtureList } from './fixtureList.js';
import { filterWebUrl, html, type Html } from './html.js';
import { APP_URL, renderPage } from './layout.js';
import { renderNotice } from './notice.js';

type Stadium = Schemas['Stadium'];
type Club = Schemas['Club'];

/** The illustration lies under the photo and shows if the photo fails to load. */
function renderHero(stadium: Stadium, homeClubs: Club[]): Html {
  const illustration = renderStadiumIllustration(homeClubs[0]?.primaryColor);
  const photoUrl = filterWebUrl(stadium.photoUrl);
  if (!photoUrl) return illustration;

  const credit = [stadium.photoAuthor, stadium.photoLicense].filter(Boolean).join(' · ');
  const creditText = credit ? `Photo: ${credit}` : 'Photo credit';
  const creditUrl = filterWebUrl(stadium.photoPageUrl) ?? photoUrl;
  return html`${illustration}<img src="${photoUrl}" alt="" />
    <p class="credit"><a href="${creditUrl}">${creditText}</a></p>`;
}

/** A count of 0 is left out, because it can also mean that the season is not published yet. */
function renderFacts(capacity: number | null, matchCount: number): Html | null {
  if (capacity === null && matchCount === 0) return null;
  const renderFact = (value: number, label: string) =>
    html`<li>
      <strong>${value.toLocaleString('en-GB')}</strong> <span class="caption">${label}</span>
    </li>`;
  return html`<ul class="card facts">
    ${capacity !== null && renderFact(capacity, 'Capacity')}
    ${matchCount > 0 && renderFact(matchCount, matchCount === 1 ? 'Match left' : 'Matches left')}
  </ul>`;
}

function renderDirections({ lat, lon }: Stadium): Html {
  const destination = encodeURIComponent(`${lat.toFixed(6)},${lon.toFixed(6)}`);
  const links = [
    ['Apple Maps', `https://maps.apple.com/?daddr=${destination}`],
    ['Google Maps', `https://www.google.com/maps/dir/?api=1&destination=${destination}`],
    ['Waze', `https://waze.com/ul?ll=${destination}&navigate=yes`],
  ];
  return html`<h2>Directions</h2>
    <nav class="buttons" aria-label="Directions">
      ${links.map(([label, url]) => html`<a class="button" href="${url}">${label}</a>`)}
    </nav>`;
}

function renderHomeClub(club: Club): Html {
  const websiteUrl = filterWebUrl(club.websiteUrl);
  return html`<li class="row">
    ${renderShield(club, 'large')}
    <div>
      <strong>${club.shortName}</strong>
      <p class="caption">${club.leagueName}</p>
    </div>
    ${websiteUrl && html`<a href="${websiteUrl}" aria-label="${club.name} website">Website</a>`}
  </li>`;
}

function renderHomeClubs(homeClubs: Club[]): Html {
  return html`<h2>${homeClubs.length === 1 ? 'Home club' : 'Home clubs'}</h2>
    <ul class="card">
      ${homeClubs.map(renderHomeClub)}
    </ul>`;
}

function renderMetadata(stadium: Stadium, location: string, pageUrl: string): Html {
  const description = `Upcoming football matches and directions. ${location}.`;
  const photoUrl = filterWebUrl(stadium.photoUrl);
  return html`<meta name="description" content="${description}" />
    <link rel="canonical" href="${pageUrl}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Floodlit" />
    <meta property="og:title" content="${stadium.name}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${pageUrl}" />
    ${photoUrl && html`<meta property="og:image" content="${photoUrl}" />`}`;
}

export function renderStadiumPage(
  detail: Schemas['StadiumDetail'],
  publicBaseUrl: string,
  now: Date,
): string {
  const { stadium, clubs, competitions, matches } = detail;
  const path = `stadium/${encodeURIComponent(stadium.id)}`;
  const location = `${stadium.city}, ${getCountryName(stadium.countryCode)}`;
  const homeClubs = stadium.clubIds.flatMap((id) => clubs.filter((club) => club.id === id));
  const hasSampleFixtures = competitions.some((competition) => competition.isSample);

  return renderPage({
    title: stadium.name,
    head: renderMetadata(stadium, location, `${publicBaseUrl}/${path}`),
    hero: renderHero(stadium, homeClubs),
    content: html`<main>
      <h1>${stadium.name}</h1>
      <p class="secondary">${location}</p>
      ${
        hasSampleFixtures &&
        html`<p class="notice"><strong>Sample fixtures.</strong> These matches are not real.</p>`
      }
      ${renderFacts(stadium.capacity, matches.filter(({ status }) => status === 'scheduled').length)}
      <a class="button primary" href="${APP_URL}${path}">Open in Floodlit</a>
      ${renderDirections(stadium)} ${renderNotice(detail, now)} ${renderFixtureList(detail)}
      ${homeClubs.length > 0 && renderHomeClubs(homeClubs)}
    </main>`,
  });
}
