import escapeHtml from 'escape-html';

import { sumPar } from '@/domain/course';
import { rankStandings } from '@/domain/leaderboard';
import { sumGolferScores } from '@/domain/scoring';
import { calculateStrokeStatistics } from '@/domain/strokeStatistics';
import type { Round } from '@/domain/types';
import { formatLongDate } from '@/format/dates';
import { describeMood, WEATHER_LABELS } from '@/format/labels';
import {
  describeStatisticsCoverage,
  formatCompetitorName,
  formatHolesPlayed,
  formatRank,
  formatStrokeStatistics,
  formatTeeName,
} from '@/format/rounds';
import {
  formatGrossLabel,
  formatHandicapIndex,
  formatPlayingHandicap,
  formatScore,
  formatToPar,
} from '@/format/scores';
import { describeStanding } from '@/format/standings';
import { joinDetails } from '@/format/text';

import { DOCUMENT_STYLES } from './documentStyles';
import { renderScorecard } from './scorecardHtml';
import { renderStrokeList } from './strokeListHtml';
import { buildSummaryTitle } from './summaryText';

function renderHeader(round: Round, golferName: string): string {
  const totals = sumGolferScores(round.holes);
  const conditions = joinDetails(
    golferName,
    formatLongDate(round.startedAt),
    WEATHER_LABELS[round.weather],
    describeMood(round.mood),
    round.status !== 'finished' && `Unfinished: ${formatHolesPlayed(totals, round.holes.length)}`,
  );
  const ratings = joinDetails(
    formatTeeName(round.teeName),
    `Par ${sumPar(round.holes)}`,
    `Rating ${round.courseRatingUsed.toFixed(1)}`,
    `Slope ${round.slopeUsed}`,
    `Index ${formatHandicapIndex(round.handicapIndexUsed)}`,
    `Played off ${formatPlayingHandicap(round.playingHandicap)}`,
  );
  return `<header>
    <div>
      <h1>${escapeHtml(round.courseName)}</h1>
      <p>${escapeHtml(conditions)}</p>
      <p class="muted">${escapeHtml(ratings)}</p>
    </div>
    <div class="totals">
      <div><b>${formatScore(totals?.gross)}</b>${formatGrossLabel(totals)}</div>
      <div><b>${formatScore(totals?.net)}</b>Net</div>
      <div><b>${formatScore(totals?.points)}</b>Points</div>
    </div>
  </header>`;
}

function renderStatistics({ holes }: Round): string {
  const statistics = calculateStrokeStatistics(holes);
  if (!statistics) {
    return '';
  }
  const values = formatStrokeStatistics(statistics).map(
    ({ label, value }) => `${label} <b>${value}</b>`,
  );
  return `<section>
    <h2>Statistics</h2>
    <p>${joinDetails(...values)}</p>
    <p class="muted">${describeStatisticsCoverage(statistics, holes.length) ?? ''}</p>
  </section>`;
}

function renderStandings(round: Round, golferName: string): string {
  if (round.teammates.length === 0) {
    return '';
  }
  const rows = rankStandings(round).map(
    (standing) => `<tr>
      <td>${formatRank(standing)}</td>
      <td>
        <b>${escapeHtml(formatCompetitorName(standing.competitor, golferName))}</b>
        <span class="muted">${describeStanding(standing, round)}</span>
      </td>
      <td>${formatScore(standing.totals?.gross)}</td>
      <td>${formatScore(standing.totals?.net)}</td>
      <td><b>${formatToPar(standing.totals?.netToPar)}</b></td>
    </tr>`,
  );
  return `<section>
    <h2>Leaderboard</h2>
    <table class="standings">
      <tr><th></th><th>Player</th><th>Gross</th><th>Net</th><th>To par</th></tr>
      ${rows.join('')}
    </table>
  </section>`;
}

function renderNote({ note }: Round): string {
  return (
    note.trim() &&
    `<section><h2>Round note</h2><p class="note">${escapeHtml(note.trim())}</p></section>`
  );
}

function renderDocument(round: Round, golferName: string, appendix: string): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(buildSummaryTitle(round))}</title>
    <style>${DOCUMENT_STYLES}</style>
  </head>
  <body>
    ${renderHeader(round, golferName)}
    ${renderScorecard(round, golferName)}
    ${renderStandings(round, golferName)}
    ${renderStatistics(round)}
    ${renderNote(round)}
    ${appendix}
  </body>
</html>`;
}

/** The document behind the shared PDF. */
export function buildSummaryHtml(round: Round, golferName: string): string {
  return renderDocument(round, golferName, '');
}

/** The printed document: the summary, then every logged stroke. */
export function buildFullRoundHtml(round: Round, golferName: string): string {
  return renderDocument(round, golferName, renderStrokeList(round.holes));
}
