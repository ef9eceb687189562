import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Deferred } from '@/components/Deferred';
import { ConditionPickers } from '@/components/round/ConditionPickers';
import { Screen } from '@/components/Screen';
import { getCourseLayout } from '@/domain/comparison';
import { calculateHandicapOnCourse, createRound } from '@/domain/round';
import {
  createCourseFields,
  createRoundDraft,
  resolveComparison,
  validateRoundDraft,
} from '@/domain/roundDraft';
import type { NewRoundDefaults } from '@/hooks/newRoundQuery';
import { createBestRoundQuery } from '@/hooks/queries';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRoundActions } from '@/hooks/useOpenRound';
import { useRatingConfirmation } from '@/hooks/useRatingConfirmation';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { NewRoundParams } from '@/navigation/routes';
import { useDraft } from '@/stores/useDraft';

import { ComparisonSection } from './ComparisonSection';
import { CourseSection } from './CourseSection';
import { HandicapSection } from './HandicapSection';
import { NewRoundFooter } from './NewRoundFooter';
import { TeammateSection } from './TeammateSection';

interface NewRoundFormProps extends NewRoundParams {
  header: ReactNode;
  defaults: NewRoundDefaults;
}

export function NewRoundForm({ header, defaults, abandonedRoundId }: NewRoundFormProps): ReactNode {
  const navigation = useRootNavigation();
  const { history, createId, refreshQueries } = useServices();
  const queryClient = useQueryClient();
  const { startRound } = useRoundActions();
  const runAction = useExclusiveAction();
  const { draft, isDirty, updateDraft } = useDraft(() =>
    createRoundDraft(defaults.defaultCourse, defaults.handicapIndex),
  );
  const disableGuard = useDiscardGuard(isDirty, 'This round has not been started.');
  const { handicapIndex, ratings, errors } = validateRoundDraft(draft);
  const layout = getCourseLayout(draft.course);
  const { ratingCorrection, confirmRating } = useRatingConfirmation(
    draft.courseRating,
    draft.course.holes,
  );

  function getPlayingHandicap(index: number | null): number | null {
    return index === null || ratings === null
      ? null
      : calculateHandicapOnCourse(index, ratings, draft.course.holes);
  }

  function startWithRating(courseRating: string): void {
    updateDraft({ courseRating });
    const { setup } = validateRoundDraft({ ...draft, courseRating });
    if (!setup) {
      return;
    }
    runAction(async () => {
      // Start can be pressed before the best round has loaded.
      const bestRound = await queryClient.fetchQuery(createBestRoundQuery(history, layout));
      const compareRoundId = resolveComparison(draft.comparison, bestRound);
      await startRound(
        createRound({ ...setup, compareRoundId }, new Date().toISOString(), createId),
        abandonedRoundId,
      );
      refreshQueries();
      disableGuard();
      navigation.replace('HoleScoring');
    });
  }

  return (
    <Screen
      layout="form"
      header={header}
      footer={
        <NewRoundFooter
          playingHandicap={getPlayingHandicap(handicapIndex)}
          errors={errors}
          onStart={() => confirmRating(startWithRating)}
        />
      }
    >
      <CourseSection
        courses={defaults.courses}
        selectedCourse={draft.course}
        onChange={(course) => updateDraft(createCourseFields(course))}
      />
      <HandicapSection
        draft={draft}
        errors={errors}
        ratingCorrection={ratingCorrection}
        updateDraft={updateDraft}
      />
      <TeammateSection
        teammates={draft.teammates}
        recentTeammates={defaults.recentTeammates}
        getPlayingHandicap={getPlayingHandicap}
        onChange={(teammates) => updateDraft({ teammates })}
      />
      <ComparisonSection
        layout={layout}
        choice={draft.comparison}
        onChange={(comparison) => updateDraft({ comparison })}
      />
      <Deferred>
        <ConditionPickers
          weather={draft.weather}
          mood={draft.mood}
          moodTitle="How do you feel?"
          onChange={updateDraft}
        />
      </Deferred>
    </Screen>
  );
}
