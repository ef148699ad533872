import type { Schemas } from '../api.js';
import { renderShield } from './artwork.js';
import { html, type Html } from './html.js';

type Match = Schemas['Match'];
type StadiumDetail = Schemas['StadiumDetail'];

const createFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });

const MONTH_FORMAT = createFormat({ month: 'long', year: 'numeric' });
const DAY_FORMAT = createFormat({ day: 'numeric' });
const WEEKDAY_FORMAT = createFormat({ weekday: 'short' });
const TIME_FORMAT = createFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** A Date whose UTC fields are the stadium's clock. It uses the stored offset, as the app does. */
function getStadiumClock(match: Match): Date {
  return new Date(Date.parse(match.kickoffUtc) + match.stadiumUtcOffsetMinutes * 60_000);
}

function renderKickoff(match: Match): Html {
  if (match.status === 'postponed') return html`<span class="badge">Postponed</span>`;
  if (match.status === 'cancelled') return html`<span class="badge cancelled">Cancelled</span>`;
  const time = TIME_FORMAT.format(getStadiumClock(match));
  return html`${match.hasKickoffTime && html`<strong>${time}</strong>`}
  ${!match.kickoffConfirmed && html`<span class="badge">TBC</span>`}`;
}

function renderMatch(match: Match, { clubs, competitions }: StadiumDetail): Html {
  const clock = getStadiumClock(match);
  const homeClub = clubs.find(({ id }) => id === match.homeClubId);
  const awayClub = clubs.find(({ id }) => id === match.awayClubId);
  const competition = competitions.find(({ id }) => id === match.competitionId);
  return html`<li class="row">
    <time class="date" datetime="${clock.toISOString().slice(0, 10)}">
      <strong>${DAY_FORMAT.format(clock)}</strong>
      <span class="caption">${WEEKDAY_FORMAT.format(clock)}</span>
    </time>
    <div>
      <p class="team">
        ${homeClub && renderShield(homeClub, 'small')}<strong>${homeClub?.shortName}</strong>
      </p>
      <p class="team">${awayClub && renderShield(awayClub, 'small')}${awayClub?.shortName}</p>
      <p class="caption">${competition?.name}</p>
    </div>
    <p class="kickoff">${renderKickoff(match)}</p>
  </li>`;
}

export function renderFixtureList(detail: StadiumDetail): Html {
  if (detail.matches.length === 0) {
    return html`<h2>Fixtures</h2>
      <p class="card row secondary">No upcoming matches are listed for this stadium.</p>`;
  }
  const getMonth = (match: Match) => MONTH_FORMAT.format(getStadiumClock(match));
  const sections = [...new Set(detail.matches.map(getMonth))].map((month) => {
    const matches = detail.matches.filter((match) => getMonth(match) === month);
    return html`<h2 class="month">${month} <span>${detail.stadium.city} time</span></h2>
      <ul class="card">
        ${matches.map((match) => renderMatch(match, detail))}
      </ul>`;
  });
  return html`${sections}`;
}
