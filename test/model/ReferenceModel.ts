import type { Round, RoundHole } from '@/domain/types';

function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function countStrokes({ strokes, quickStrokes }: RoundHole) {
  return strokes.reduce((total, stroke) => total + (stroke.penalty ? 2 : 1), quickStrokes ?? 0);
}

/** What the store and the database should hold. It shares no logic with the app. */
export class ReferenceModel {
  /** The last acknowledged state of each round. */
  readonly storedRounds = new Map<string, Round>();
  /** The round on screen, with its unsaved edits. */
  openRound: Round | null = null;

  findActiveRound() {
    return [...this.storedRounds.values()].find((round) => round.status !== 'finished');
  }

  loadRound(round: Round) {
    this.openRound = cloneValue(round);
  }

  acknowledgeSave(round = this.openRound) {
    if (round) {
      this.storedRounds.set(round.id, cloneValue(round));
    }
  }

  setFields(fields: Partial<Round>) {
    this.openRound = this.openRound && { ...this.openRound, ...fields };
  }

  /** Applies `mutate` to the current hole, unless the result is out of range. */
  editCurrentHole(mutate: (hole: RoundHole) => void) {
    const round = cloneValue(this.openRound);
    const hole = round?.holes[round.currentHole - 1];
    if (!round || !hole) {
      return;
    }
    mutate(hole);
    const counts = [countStrokes(hole), ...Object.values(hole.teammateStrokes)];
    if (Math.max(...counts) <= 15 && (round.status !== 'finished' || countStrokes(hole) > 0)) {
      this.openRound = round;
    }
  }

  isEveryHoleScored() {
    return this.openRound?.holes.every((hole) => countStrokes(hole) > 0);
  }

  removeRound(roundId: string) {
    this.storedRounds.delete(roundId);
    for (const round of [...this.storedRounds.values(), this.openRound]) {
      if (round?.compareRoundId === roundId) {
        round.compareRoundId = null;
      }
    }
    if (this.openRound?.id === roundId) {
      this.openRound = null;
    }
  }
}
