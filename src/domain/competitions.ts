import { countDaysBetween, type CalendarDate } from './calendarDate';
import type { Competition } from './model';
import { foldText } from './textMatch';

const MAX_RESULT_DELAY_DAYS = 14;

export interface CompetitionGroup {
  key: string;
  /** Null for the single group of the list by name. */
  title: string | null;
  data: Competition[];
}

function compareNames(first: string, second: string): number {
  const [foldedFirst, foldedSecond] = [foldText(first), foldText(second)];
  return foldedFirst < foldedSecond ? -1 : Number(foldedFirst > foldedSecond);
}

export function groupByName(competitions: Competition[]): CompetitionGroup[] {
  const data = [...competitions].sort((first, second) => compareNames(first.name, second.name));
  return data.length > 0 ? [{ key: 'all', title: null, data }] : [];
}

/** Continental cups first, then countries alphabetically; in each, leagues by tier and then cups. */
export function groupByCountry(
  competitions: Competition[],
  getGroupTitle: (competition: Competition) => string,
): CompetitionGroup[] {
  const sortedCompetitions = [...competitions].sort(
    (first, second) =>
      Number(second.countryCode === null) - Number(first.countryCode === null) ||
      compareNames(getGroupTitle(first), getGroupTitle(second)) ||
      (first.tier ?? Number.MAX_SAFE_INTEGER) - (second.tier ?? Number.MAX_SAFE_INTEGER) ||
      compareNames(first.name, second.name),
  );
  const groups: CompetitionGroup[] = [];
  for (const competition of sortedCompetitions) {
    const title = getGroupTitle(competition);
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title) lastGroup.data.push(competition);
    else groups.push({ key: title, title, data: [competition] });
  }
  return groups;
}

/** The date since which the source has not changed, once results are over 14 days overdue. */
export function findStaleSourceDate(
  { firstMissingResultDate, lastResultDate }: Competition,
  today: CalendarDate,
): CalendarDate | null {
  if (firstMissingResultDate === null) return null;
  const isSourceStale = countDaysBetween(firstMissingResultDate, today) > MAX_RESULT_DELAY_DAYS;
  return isSourceStale ? (lastResultDate ?? firstMissingResultDate) : null;
}

export type SelectedIds = string[] | 'all';

export function isSelected(selectedIds: SelectedIds, competitionId: string): boolean {
  return selectedIds === 'all' || selectedIds.includes(competitionId);
}

/** Selecting every offered competition gives `all`, which includes those published later. */
export function updateSelectedIds(
  selectedIds: SelectedIds,
  changedCompetitions: Competition[],
  shouldSelect: boolean,
  offeredCompetitions: Competition[],
): SelectedIds {
  const offeredIds = offeredCompetitions.map(({ id }) => id);
  const nextIds = new Set(selectedIds === 'all' ? offeredIds : selectedIds);
  for (const { id } of changedCompetitions) {
    if (shouldSelect) nextIds.add(id);
    else nextIds.delete(id);
  }
  return offeredIds.every((id) => nextIds.has(id)) ? 'all' : [...nextIds].sort();
}
