import type { ReactNode } from 'react';

import { TabHeader } from '@/components/Headers';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { RoundListItem } from '@/components/round/RoundListItem';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

import { ActiveRoundCard } from './ActiveRoundCard';
import { AveragesCard } from './AveragesCard';
import { FeatureList } from './FeatureList';
import { HomeBanner } from './HomeBanner';
import { NextStepCard } from './NextStepCard';
import { useHomeData } from './useHomeData';

export function HomeScreen(): ReactNode {
  const query = useHomeData();
  if (!query.isSuccess) {
    return <QueryFallbackScreen query={query} header={<TabHeader title="Niblick" />} />;
  }
  const { player, defaultCourse, activeRound, latestRound, averages } = query.data;
  return (
    <Screen banner={<HomeBanner player={player} />}>
      {activeRound ? (
        <ActiveRoundCard round={activeRound} />
      ) : (
        <NextStepCard course={defaultCourse} hasPlayed={latestRound !== null} />
      )}
      {averages && <AveragesCard averages={averages} />}
      {latestRound ? (
        <Section title="Latest round">
          <RoundListItem overview={latestRound} />
        </Section>
      ) : (
        <FeatureList />
      )}
    </Screen>
  );
}
