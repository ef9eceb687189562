import { isLogged } from '@/domain/scoring';
import { buildLimitCases, buildSeason } from '@dev/sampleData/dataSets';
import { buildFinishedRound, createTestId, repeatValue } from '@test/builders';
import { HERON_CREEK } from '@test/courses';

const { rounds } = buildSeason(createTestId);
const nineHoles = rounds.find((round) => round.holes.length === 9);
const eighteenHoles = rounds.find(
  (round) => round.teammates.length === 3 && round.holes.filter(isLogged).length === 18,
);
const unfinished = rounds.find((round) => round.status === 'paused');
const [longNotes] = buildLimitCases(createTestId).rounds;
if (!nineHoles || !eighteenHoles || !unfinished || !longNotes) {
  throw new Error('The sample data sets have too few rounds');
}

export const DOCUMENT_ROUNDS = {
  '9-hole': nineHoles,
  '18-hole': eighteenHoles,
  unfinished,
  'long-notes': longNotes,
  'unbroken-text': buildFinishedRound({
    course: { ...HERON_CREEK, name: 'W'.repeat(60) },
    scores: [repeatValue({ note: 'W'.repeat(500) }, 15), ...repeatValue(15, 17)],
    teammates: [{ name: 'W'.repeat(30), scores: repeatValue(15, 18) }],
  }),
};
