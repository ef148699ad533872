import type { Schemas } from '../api.js';
import { html, type Html } from './html.js';

/** As in the app's Match Detail. */
const MAX_RESULT_DELAY_DAYS = 14;
const MS_PER_DAY = 86_400_000;

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function renderStaleSource(competition: Schemas['Competition'], now: Date): Html[] {
  const { name, firstMissingResultDate, lastResultDate } = competition;
  if (firstMissingResultDate === null) return [];
  const delayDays = Math.floor((now.getTime() - Date.parse(firstMissingResultDate)) / MS_PER_DAY);
  if (delayDays <= MAX_RESULT_DELAY_DAYS) return [];

  const date = DATE_FORMAT.format(new Date(lastResultDate ?? firstMissingResultDate));
  const text = `Our source for ${name} has not changed since ${date}, so recent rescheduling may be missing.`;
  return [html`<p>${text}</p>`];
}

/** The reasons why a listed date or time may not hold. */
export function renderNotice({ matches, competitions }: Schemas['StadiumDetail'], now: Date): Html {
  const hasUnconfirmedMatch = matches.some((match) => !match.kickoffConfirmed);
  return html`<div class="notice">
    <p>
      Fixtures can change — confirm with the club before travelling.
      ${hasUnconfirmedMatch && 'A match marked TBC can also move to a nearby day.'}
    </p>
    ${competitions.flatMap((competition) => renderStaleSource(competition, now))}
  </div>`;
}
