import escapeHtml from 'escape-html';

import { createRange, sumBy } from '@/domain/collections';
import { calculateStablefordPoints, getGolferScore, isLogged, isScored } from '@/domain/scoring';
import type { RoundHole, Stroke } from '@/domain/types';
import { CLUB_LABELS, describeStroke } from '@/format/labels';
import { formatCount, joinDetails } from '@/format/text';

/** A row of holes with more note text than this may continue on the next page. */
const MAX_UNBROKEN_NOTE_LENGTH = 400;

function renderStroke(stroke: Stroke, index: number): string {
  return `<div class="stroke">
    <span class="muted">${index + 1}</span>
    <span>${CLUB_LABELS[stroke.club]}</span>
    <span><span class="muted">${describeStroke(stroke)}</span>${stroke.penalty ? ' <b>+1&nbsp;penalty</b>' : ''}</span>
    ${stroke.note && `<span class="note">${escapeHtml(stroke.note)}</span>`}
  </div>`;
}

function renderHole(hole: RoundHole): string {
  const score = getGolferScore(hole);
  const result = isScored(score)
    ? joinDetails(
        formatCount(score.strokeCount, 'stroke'),
        formatCount(calculateStablefordPoints(score), 'point'),
      )
    : '';
  return `<div>
    <h3>Hole ${hole.number} · Par ${hole.par}<span>${result}</span></h3>
    ${hole.strokes.map(renderStroke).join('')}
  </div>`;
}

/** Lists the logged holes, two to a row. The heading shares a section with the first row. */
export function renderStrokeList(holes: readonly RoundHole[]): string {
  const loggedHoles = holes.filter(isLogged);
  const sections = createRange(0, Math.ceil(loggedHoles.length / 2)).map((rowIndex) => {
    const rowHoles = loggedHoles.slice(rowIndex * 2, rowIndex * 2 + 2);
    const noteLength = sumBy(
      rowHoles.flatMap((hole) => hole.strokes),
      (stroke) => stroke.note.length,
    );
    return `<section class="${noteLength > MAX_UNBROKEN_NOTE_LENGTH ? 'breakable' : ''}">
      ${rowIndex === 0 ? '<h2>Stroke by stroke</h2>' : ''}
      <div class="holes">${rowHoles.map(renderHole).join('')}</div>
    </section>`;
  });
  return sections.join('');
}
