import { buildLimitCases, buildSeason } from '@dev/sampleData/dataSets';
import { buildFinishedRound, createTestId, repeatValue } from '@test/builders';
import { HERON_CREEK } from '@test/courses';

const [nineHoles, , eighteenHoles, ...laterRounds] = buildSeason(createTestId).rounds;
const unfinished = laterRounds.at(-1);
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
