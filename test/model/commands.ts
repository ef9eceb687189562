import {
  adjustQuickStrokes,
  type HoleEdit,
  removeStroke,
  setQuickStrokes,
  setTeammateStrokes,
  upsertStroke,
} from '@/domain/holeEdits';
import { getCurrentHole } from '@/domain/round';
import { CLUBS, MOODS, type Round, type RoundHole, type Stroke } from '@/domain/types';
import type { RoundActions } from '@/stores/roundStore';
import type { Random } from '@dev/sampleData/random';

import { buildRound, buildStroke } from '../builders';
import { ANSTRUTHER } from '../courses';
import type { ReferenceModel } from './ReferenceModel';

interface CommandContext {
  actions: RoundActions;
  model: ReferenceModel;
  random: Random;
  hasFailedSave: () => boolean;
}

/** Resolves to false if `promise` rejects with an injected failure. Any other error propagates. */
async function checkSuccess(promise: Promise<void>) {
  try {
    await promise;
    return true;
  } catch (error) {
    expect(String(error)).toMatch(/Injected failure|has unsaved changes/);
    return false;
  }
}

function editHole(
  { actions, model }: CommandContext,
  edit: HoleEdit,
  mutate: (hole: RoundHole) => void,
) {
  actions.editHole(model.openRound?.currentHole ?? 1, edit);
  model.editCurrentHole(mutate);
}

function editRound(
  { actions, model }: CommandContext,
  fields: Parameters<RoundActions['editRound']>[0],
) {
  actions.editRound(fields);
  model.setFields(fields);
}

function setModelCount(hole: RoundHole, count: number) {
  hole.quickStrokes = hole.strokes.length === 0 && count > 0 ? count : null;
}

function appendStroke(context: CommandContext, stroke: Stroke) {
  editHole(
    context,
    (hole) => upsertStroke(hole, stroke),
    (hole) => Object.assign(hole, { quickStrokes: null, strokes: [...hole.strokes, stroke] }),
  );
}

function scoreHole(context: CommandContext) {
  const count = context.random.drawItem([1, 4, 5, 15]);
  editHole(
    context,
    (hole) => setQuickStrokes(hole, count),
    (hole) => setModelCount(hole, count),
  );
}

/** Edits of the open round. Each starts a save and does not wait for it. */
export const EDIT_COMMANDS: Record<string, (context: CommandContext, round: Round) => void> = {
  scoreHole,
  scoreEveryHole(context, round) {
    for (const { number } of round.holes) {
      editRound(context, { currentHole: number });
      scoreHole(context);
    }
  },
  adjustCount(context) {
    const delta = context.random.drawItem([-1, 1]);
    editHole(
      context,
      (hole) => adjustQuickStrokes(hole, delta),
      (hole) => setModelCount(hole, (hole.quickStrokes ?? 0) + delta),
    );
  },
  scoreTeammate(context, round) {
    const { id } = context.random.drawItem(round.teammates);
    const count = context.random.drawItem([0, 3, 6, 16]);
    editHole(
      context,
      (hole) => setTeammateStrokes(hole, id, count),
      ({ teammateStrokes }) =>
        count > 0
          ? Reflect.set(teammateStrokes, id, count)
          : Reflect.deleteProperty(teammateStrokes, id),
    );
  },
  logStroke(context) {
    const { random } = context;
    appendStroke(
      context,
      buildStroke({
        club: random.drawItem(CLUBS),
        penalty: random.drawBoolean(0.3),
        note: random.drawItem(['', "It's ⛳"]),
      }),
    );
  },
  removeStrokeAndMaybeUndo(context, round) {
    const stroke = getCurrentHole(round).strokes.at(-1);
    if (!stroke) {
      return;
    }
    editHole(
      context,
      (hole) => removeStroke(hole, stroke.id),
      (hole) => hole.strokes.pop(),
    );
    const isRemoved = context.model.openRound !== round;
    if (isRemoved && context.random.drawBoolean(0.5)) {
      appendStroke(context, stroke);
    }
  },
  moveToHole: (context) => editRound(context, { currentHole: context.random.drawItem([1, 2, 9]) }),
  setMood: (context) => editRound(context, { mood: context.random.drawItem(MOODS) }),
  typeNote({ actions, model, random }) {
    const note = random.drawItem(['', 'Putted well', '"; DROP TABLE rounds']);
    actions.setNote(note);
    model.setFields({ note });
  },
};

/** Commands that wait for their own acknowledgement. The stored state must be settled before. */
export const LIFECYCLE_COMMANDS: Record<string, (context: CommandContext) => Promise<void>> = {
  async startRound({ actions, model, random }) {
    const abandonedRoundId = model.findActiveRound()?.id;
    const finishedRoundIds = [...model.storedRounds.keys()].filter((id) => id !== abandonedRoundId);
    const round = buildRound({
      course: ANSTRUTHER,
      compareRoundId: random.drawItem([null, ...finishedRoundIds]),
      teammates: [{ name: 'Anna', handicapIndex: 12.4 }, { name: 'Theo' }],
    });
    if (await checkSuccess(actions.startRound(round, abandonedRoundId))) {
      model.removeRound(abandonedRoundId ?? '');
      model.loadRound(round);
      model.acknowledgeSave();
    }
  },
  async openRound({ actions, model, random, hasFailedSave }) {
    const round = random.drawItem([null, ...model.storedRounds.values()]);
    if (round && (await checkSuccess(actions.openRound(round.id)))) {
      model.loadRound({
        ...round,
        status: round.status === 'paused' ? 'in_progress' : round.status,
      });
      if (!hasFailedSave()) {
        model.acknowledgeSave();
      }
    }
  },
  async pauseRound({ actions, model }) {
    if (model.openRound && (await actions.pauseRound()) && model.openRound.status !== 'finished') {
      model.setFields({ status: 'paused' });
      model.acknowledgeSave();
    }
  },
  async finishRound({ actions, model }) {
    if (model.openRound && (await actions.finishRound()) && model.openRound.status !== 'finished') {
      expect(model.isEveryHoleScored()).toBe(true);
      model.setFields({ status: 'finished', finishedAt: new Date().toISOString() });
      model.acknowledgeSave();
    }
  },
  async removeRound({ actions, model, random }) {
    const roundId = random.drawItem([null, null, null, ...model.storedRounds.keys()]);
    if (roundId && random.drawBoolean(0.4) && (await checkSuccess(actions.removeRound(roundId)))) {
      model.removeRound(roundId);
    }
  },
};
