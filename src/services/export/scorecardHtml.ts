import escapeHtml from 'escape-html';

import {
  categorizeScore,
  getGolferScore,
  getTeammateScore,
  isScored,
  splitIntoNines,
} from '@/domain/scoring';
import type { Round, RoundHole, Teammate } from '@/domain/types';
import {
  buildHeaderRow,
  buildParRow,
  buildPointsRow,
  buildPuttsRow,
  buildScoreRow,
  buildStrokesRow,
  type ScoreCell,
  type ScoreRow,
} from '@/format/scoreRows';
import { formatPlayingHandicap } from '@/format/scores';

type RowBuilder = (holes: readonly RoundHole[]) => ScoreRow;

const LEGEND = `<p class="legend muted">
  <span class="mark eagleOrBetter"></span>Eagle or better<span class="mark birdie"></span>Birdie
  <span class="mark bogey"></span>Bogey<span class="mark doubleOrWorse"></span>Double bogey or worse
</p>`;

function formatTeammateLabel({ name, playingHandicap }: Teammate): string {
  return playingHandicap === null ? name : `${name} (${formatPlayingHandicap(playingHandicap)})`;
}

function listRowBuilders(round: Round, golferName: string): RowBuilder[] {
  return [
    buildHeaderRow,
    buildParRow,
    (holes) => ({
      ...buildScoreRow('detail', 'Index', holes, (hole) => hole.strokeIndex),
      total: '',
    }),
    (holes) => buildScoreRow('detail', 'Received', holes, (hole) => hole.strokesReceived),
    (holes) => buildStrokesRow(golferName, holes.map(getGolferScore)),
    buildPuttsRow,
    buildPointsRow,
    ...round.teammates.map(
      (teammate): RowBuilder =>
        (holes) =>
          buildScoreRow(
            'detail',
            formatTeammateLabel(teammate),
            holes,
            (hole) => getTeammateScore(hole, teammate, round.holes.length).strokeCount,
          ),
    ),
  ];
}

function renderCell({ text, score }: ScoreCell): string {
  if (!score || !isScored(score)) {
    return `<td>${text}</td>`;
  }
  return `<td><span class="mark ${categorizeScore(score.strokeCount, score.par)}">${text}</span></td>`;
}

function renderRow(buildRow: RowBuilder, holes: readonly RoundHole[]): string {
  const { kind, label, total } = buildRow(holes);
  const nines = splitIntoNines(holes).map(buildRow);
  const nineCells = nines.map(
    (nine) => `${nine.cells.map(renderCell).join('')}<td class="total">${nine.total}</td>`,
  );
  const totalCell = nines.length > 1 ? `<td class="total">${total}</td>` : '';
  return `<tr class="${kind}"><th>${escapeHtml(label)}</th>${nineCells.join('')}${totalCell}</tr>`;
}

export function renderScorecard(round: Round, golferName: string): string {
  const rows = listRowBuilders(round, golferName).map((buildRow) =>
    renderRow(buildRow, round.holes),
  );
  return `<table class="card">${rows.join('')}</table>${LEGEND}`;
}
