import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FormHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Fill, Row } from '@/components/Layout';
import { OptionGrid } from '@/components/OptionGrid';
import { UnsavedBanner } from '@/components/round/UnsavedBanner';
import { Screen } from '@/components/Screen';
import { BALL_LOCATIONS, CLUBS, DIRECTIONS, SWING_TYPES } from '@/domain/types';
import {
  CLUB_ABBREVIATIONS,
  CLUB_LABELS,
  DIRECTION_LABELS,
  LOCATION_LABELS,
  SWING_TYPE_LABELS,
} from '@/format/labels';
import type { RootScreenProps } from '@/navigation/routes';
import { DIRECTION_ICONS } from '@/theme/icons';

import { PenaltyAndNoteCard } from './PenaltyAndNoteCard';
import { useStrokeForm } from './useStrokeForm';

const SHORT_LOCATION_LABELS = { out_of_bounds: 'Out of\nbounds' };

export function StrokeDetailScreen({ route }: RootScreenProps<'StrokeDetail'>): ReactNode {
  const form = useStrokeForm(route.params.strokeId);
  const { hole, stroke, setChoices } = form;
  return (
    <Screen
      layout="form"
      scrollResetKey={form.strokeNumber}
      header={
        <FormHeader title={`Stroke ${form.strokeNumber}`}>
          <Badge label={`Hole ${hole.number} · Par ${hole.par}`} />
          {form.isStored && (
            <IconButton
              icon="trash-can-outline"
              color="error"
              label="Delete"
              onPress={form.requestDelete}
            />
          )}
        </FormHeader>
      }
      footer={
        <>
          <UnsavedBanner />
          <Row>
            <Fill>
              <Button
                isGridCell
                tone="tonal"
                label="Save and next"
                onPress={form.saveAndContinue}
              />
            </Fill>
            <Fill>
              <Button isGridCell label="Save" onPress={form.saveAndClose} />
            </Fill>
          </Row>
        </>
      }
    >
      <OptionGrid
        title="Ball location before the stroke"
        options={BALL_LOCATIONS}
        labels={LOCATION_LABELS}
        shortLabels={SHORT_LOCATION_LABELS}
        columnCount={4}
        value={stroke.location}
        onChange={(location) => setChoices({ location })}
      />
      <OptionGrid
        title="Club"
        options={CLUBS}
        labels={CLUB_LABELS}
        shortLabels={CLUB_ABBREVIATIONS}
        columnCount={6}
        value={stroke.club}
        onChange={form.setClub}
      />
      <OptionGrid
        title="Swing type"
        options={SWING_TYPES}
        labels={SWING_TYPE_LABELS}
        columnCount={4}
        value={stroke.swingType}
        onChange={(swingType) => setChoices({ swingType })}
      />
      <OptionGrid
        title="Direction"
        options={DIRECTIONS}
        labels={DIRECTION_LABELS}
        icons={DIRECTION_ICONS}
        columnCount={5}
        value={stroke.direction}
        onChange={(direction) => setChoices({ direction })}
      />
      <PenaltyAndNoteCard stroke={stroke} onChange={setChoices} />
    </Screen>
  );
}
