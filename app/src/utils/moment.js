import { istDay } from '@potli/rules/time.js';
import { formatDay, formatShortDate, formatTime } from './dates';

/** The time of something that happened today, and otherwise its day. */
export const formatMoment = time =>
  istDay(time) === istDay(new Date())
    ? formatTime(time)
    : formatDay(time, formatShortDate);
