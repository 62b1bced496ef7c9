import type { DateRange } from '@/domain/calendarDate';

/** Two parts of this length stay under the 255-byte limit of a file name, at three bytes a character. */
const MAXIMUM_PART_LENGTH = 36;

/** Returns a name such as `Rose-Market_Trial-balance_2027-01-01_2027-01-31`, without an extension. */
export function buildFileName(businessName: string, { title, range }: { title: string; range: DateRange }) {
  const nameParts = [businessName, title].map((text) =>
    text
      .slice(0, MAXIMUM_PART_LENGTH)
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.join('-'),
  );
  return [...nameParts, ...new Set([range.startDate, range.endDate])].filter(Boolean).join('_');
}
