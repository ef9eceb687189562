import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/Headers';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { RoundListItem } from '@/components/round/RoundListItem';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { createNewRoundQuery } from '@/hooks/newRoundQuery';
import { useCourses, useRoundPages } from '@/hooks/queries';
import { useServices } from '@/hooks/useServices';

import { ActiveRoundCard } from './ActiveRoundCard';
import { AveragesCard } from './AveragesCard';
import { FeatureList } from './FeatureList';
import { HomeBanner } from './HomeBanner';
import { createHomeQuery } from './homeQuery';
import { NextStepCard } from './NextStepCard';

/** Loads Courses, History and New Round once Home is shown, so that they open with content. */
function QueryPreloader(): ReactNode {
  useCourses();
  useRoundPages({});
  useQuery(createNewRoundQuery(useServices()));
  return null;
}

export function HomeScreen(): ReactNode {
  const query = useQuery(createHomeQuery(useServices()));
  if (!query.isSuccess) {
    return <QueryFallbackScreen query={query} header={<TabHeader title="Niblick" />} />;
  }
  const { defaultCourse, activeRound, latestRound, averages } = query.data;
  return (
    <Screen banner={<HomeBanner />}>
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
      <QueryPreloader />
    </Screen>
  );
}
