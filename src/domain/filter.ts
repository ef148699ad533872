import type { CalendarDate } from './calendarDate';
import { createDateRange, type DateRange } from './dateRange';

export const MIN_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 500;
export const RADIUS_STEP_KM = 25;

const PRESET_DAY_COUNTS = { d7: 7, d14: 14 };

export interface DateFilter extends DateRange {
  preset: 'd7' | 'd14' | 'custom';
}

export interface FilterState extends DateFilter {
  radiusKm: number;
  /** Empty means all. */
  competitionIds: string[];
  groupBy: 'country' | 'name';
}

export function createPresetDates(preset: 'd7' | 'd14', today: CalendarDate): DateFilter {
  return { preset, ...createDateRange(today, PRESET_DAY_COUNTS[preset]) };
}

export function createCustomDates({ startDate, endDate }: DateRange): DateFilter {
  return { preset: 'custom', startDate, endDate };
}

export function createDefaultFilter(today: CalendarDate): FilterState {
  return {
    ...createPresetDates('d7', today),
    radiusKm: 100,
    competitionIds: [],
    groupBy: 'country',
  };
}

export function hasExpiredDates(filter: FilterState, today: CalendarDate): boolean {
  return filter.preset === 'custom' && filter.endDate < today;
}

/** Recomputes a preset, clamps a partly elapsed custom range and resets an expired one. */
export function advanceFilter(filter: FilterState, today: CalendarDate): FilterState {
  if (filter.preset !== 'custom') return { ...filter, ...createPresetDates(filter.preset, today) };
  if (hasExpiredDates(filter, today)) return { ...filter, ...createPresetDates('d7', today) };
  return filter.startDate < today ? { ...filter, startDate: today } : filter;
}
