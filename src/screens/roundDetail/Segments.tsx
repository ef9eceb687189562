import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GolferScorecard } from '@/components/round/GolferScorecard';
import { StandingsGrid } from '@/components/round/StandingsGrid';
import { StandingsTable } from '@/components/round/StandingsTable';
import { Section } from '@/components/Section';
import { rankStandings } from '@/domain/leaderboard';
import type { Round } from '@/domain/types';

export function ScorecardSegment({ round }: { round: Round }): ReactNode {
  const note = round.note.trim();
  return (
    <>
      <GolferScorecard holes={round.holes} />
      {note !== '' && (
        <Section title="Round note">
          <Card>
            <AppText selectable>{note}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

interface PlayersSegmentProps {
  round: Round;
  comparisonRound: Round | null;
}

export function PlayersSegment({ round, comparisonRound }: PlayersSegmentProps): ReactNode {
  const standings = rankStandings(round, comparisonRound);
  return (
    <>
      <StandingsTable round={round} standings={standings} />
      <StandingsGrid round={round} standings={standings} />
    </>
  );
}
