import { buildFinishedRound, DRIVE, PUTT, repeatValue } from '@test/builders';
import { HERON_CREEK } from '@test/courses';

import { buildFullRoundHtml, buildSummaryHtml } from './roundHtml';

function extractText(html: string) {
  return html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

it('escapes every piece of user text', () => {
  const text = '</td><script>';
  const round = buildFinishedRound({
    course: { ...HERON_CREEK, name: text, teeName: text },
    note: text,
    scores: [[{ ...DRIVE, note: text }]],
    teammates: [{ name: text }],
  });

  expect(buildFullRoundHtml(round, text)).not.toContain('<script>');
});

it('has a scorecard row for a teammate, with both nines and the total', () => {
  const round = buildFinishedRound({
    teammates: [{ name: 'Anna', handicapIndex: 12.4, scores: repeatValue(5, 17) }],
  });

  expect(extractText(buildSummaryHtml(round, 'Sam'))).toContain(
    'Anna (13) 5 5 5 5 5 5 5 5 5 45 5 5 5 5 5 5 5 5 – 40 85',
  );
});

it('lists strokes in the full document only', () => {
  const round = buildFinishedRound({ scores: [[DRIVE, PUTT]] });

  expect(extractText(buildFullRoundHtml(round, 'Sam'))).toContain(
    '1 Driver Tee · Full · Straight 2 Putter Green · Putt · Straight',
  );
  expect(buildSummaryHtml(round, 'Sam')).not.toContain('Driver');
});
