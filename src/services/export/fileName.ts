import type { Round } from '@/domain/types';
import { formatIsoDate } from '@/format/dates';

/** Returns "Heron-Creek-2027-06-12.pdf". Only letters and digits, of any script, are kept. */
export function buildFileName(
  round: Pick<Round, 'courseName' | 'startedAt'>,
  extension: 'pdf' | 'png',
): string {
  const words = round.courseName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [
    'Round',
  ];
  return `${words.join('-')}-${formatIsoDate(round.startedAt)}.${extension}`;
}
