import { addDays, format, isFriday, parseISO, previousFriday } from 'date-fns';

const MAX_LEAGUE_SIZE = 24;
const ROUND_COUNT = 20;
/** Later rounds have a date but no time, as in real sources. */
const CONFIRMED_ROUND_COUNT = 8;

const KICKOFF_SLOTS = [
  { daysAfterFriday: 1, time: '15:00' },
  { daysAfterFriday: 2, time: '14:00' },
  { daysAfterFriday: 1, time: '17:30' },
  { daysAfterFriday: 0, time: '20:00' },
  { daysAfterFriday: 1, time: '15:00' },
  { daysAfterFriday: 2, time: '16:30' },
  { daysAfterFriday: 4, time: '19:45' },
];
const UNCONFIRMED_SLOT = { daysAfterFriday: 1, time: null };

export interface SampleLeague {
  id: string;
  clubIds: string[];
}

export interface SampleMatch {
  id: string;
  competitionId: string;
  homeClubId: string;
  awayClubId: string;
  roundName: string;
  /** YYYY-MM-DD and HH:mm in the stadium's zone. */
  localDate: string;
  localTime: string | null;
}

/** Divides the clubs evenly, in order, among as few of the competitions as they need. */
export function divideIntoLeagues(competitionIds: string[], clubIds: string[]): SampleLeague[] {
  const leagueIds = competitionIds.slice(0, Math.ceil(clubIds.length / MAX_LEAGUE_SIZE));
  const leagueSize = Math.ceil(clubIds.length / leagueIds.length);
  return leagueIds.map((id, index) => ({
    id,
    clubIds: clubIds.slice(index * leagueSize, (index + 1) * leagueSize),
  }));
}

/** One round a week, from `today` (YYYY-MM-DD) onwards. */
export function generateSampleSeason(league: SampleLeague, today: string): SampleMatch[] {
  const todayDate = parseISO(today);
  const firstFriday = isFriday(todayDate) ? todayDate : previousFriday(todayDate);

  const rounds = Array.from({ length: ROUND_COUNT }, (_value, roundIndex) =>
    pairClubs(league.clubIds, roundIndex).map(([homeClubId, awayClubId], pairIndex) => {
      const { daysAfterFriday, time } = getKickoffSlot(roundIndex, pairIndex);
      return {
        id: `sample-${league.id}-${roundIndex + 1}-${homeClubId}`,
        competitionId: league.id,
        homeClubId,
        awayClubId,
        roundName: `Matchday ${roundIndex + 1}`,
        localDate: format(addDays(firstFriday, roundIndex * 7 + daysAfterFriday), 'yyyy-MM-dd'),
        localTime: time,
      };
    }),
  );
  return rounds.flat().filter(({ localDate }) => localDate >= today);
}

function getKickoffSlot(roundIndex: number, pairIndex: number) {
  const slot = KICKOFF_SLOTS[(roundIndex + pairIndex) % KICKOFF_SLOTS.length];
  return slot && roundIndex < CONFIRMED_ROUND_COUNT ? slot : UNCONFIRMED_SLOT;
}

/** The circle method of round-robin scheduling. With an odd count, one club has a bye. */
function pairClubs(clubIds: string[], roundIndex: number): [home: string, away: string][] {
  const [fixedClubId, ...others] = clubIds.length % 2 === 0 ? clubIds : [null, ...clubIds];
  const rotation = roundIndex % others.length;
  const circle = [fixedClubId, ...others.slice(rotation), ...others.slice(0, rotation)];

  return circle.slice(0, circle.length / 2).flatMap((clubId, index): [string, string][] => {
    const opponentId = circle[circle.length - 1 - index];
    if (!clubId || !opponentId) return [];
    // A rotating club moves one index a round, so parity alternates its home and away matches.
    const isAtHome = (index === 0 ? roundIndex : index) % 2 === 0;
    return [isAtHome ? [clubId, opponentId] : [opponentId, clubId]];
  });
}
