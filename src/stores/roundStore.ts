import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import { findHoleViolation, type HoleEdit, type HoleViolation } from '@/domain/holeEdits';
import { getHole, listUnscoredHoles } from '@/domain/round';
import type { Round } from '@/domain/types';
import type { RoundRepository } from '@/services/database/roundRepository';

type EditableFields = Partial<Pick<Round, 'currentHole' | 'weather' | 'mood'>>;
type StatusFields = Pick<Round, 'status' | 'finishedAt'>;

export interface RoundActions {
  /** Stores and opens a new round. Rejects if the write fails. */
  startRound(round: Round, abandonedRoundId?: string): Promise<void>;
  /** Loads a round for scoring or editing, and resumes it if it is paused. */
  openRound(roundId: string): Promise<void>;
  removeRound(roundId: string): Promise<void>;
  /** Shows the edit at once and saves it, or returns the rule that it breaks. */
  editHole(holeNumber: number, edit: HoleEdit): HoleViolation | null;
  editRound(fields: EditableFields): void;
  /** Changes the note in memory only. The next save writes it. */
  setNote(note: string): void;
  /** Each of these resolves to true only if every edit is stored. */
  saveChanges(): Promise<boolean>;
  pauseRound(): Promise<boolean>;
  finishRound(): Promise<boolean>;
}

export interface RoundState {
  /** The round last opened for scoring or editing, with any unsaved edits. */
  round: Round | null;
  /** True from a failed write until the next successful one. */
  hasFailedSave: boolean;
  actions: RoundActions;
}

export type RoundStore = StoreApi<RoundState>;

export function selectOpenRound({ round }: RoundState): Round {
  if (!round) {
    throw new Error('RoundState.round is null: call startRound or openRound first');
  }
  return round;
}

export function createRoundStore(
  repository: RoundRepository,
  onSaveError: (error: unknown) => void,
): RoundStore {
  const enqueue = pLimit(1);
  /** The open round as last committed. Rounds are immutable, so identity tells what has changed. */
  let storedRound: Round | null = null;

  return createStore<RoundState>((setState, getState) => {
    const getRound = (): Round => selectOpenRound(getState());

    function setFields(fields: Partial<Round>): void {
      setState({ round: { ...getRound(), ...fields } });
    }

    function setStoredRound(round: Round | null): void {
      storedRound = round;
      setState({ round, hasFailedSave: false });
    }

    /** Writes all that differs from `storedRound`, so it also retries earlier failures. */
    async function writeChanges(): Promise<boolean> {
      const { round } = getState();
      if (!round || round === storedRound) {
        return true;
      }
      const changedHoles = round.holes.filter((hole, index) => hole !== storedRound?.holes[index]);
      try {
        await repository.updateRound(round, changedHoles);
      } catch (error) {
        setState({ hasFailedSave: true });
        onSaveError(error);
        return false;
      }
      storedRound = round;
      setState({ hasFailedSave: false });
      return true;
    }

    /** Unlike a score edit, a status change is reverted if its write fails. */
    async function writeStatus(fields: StatusFields): Promise<boolean> {
      const { status, finishedAt } = getRound();
      if (status !== 'finished') {
        setFields(fields);
      }
      const isSaved = await writeChanges();
      if (!isSaved) {
        setFields({ status, finishedAt });
      }
      return isSaved;
    }

    /** Guards against replacing an open round whose edits exist only in memory. */
    async function requireChangesWritten(): Promise<void> {
      if (!(await writeChanges())) {
        throw new Error(`Round ${getRound().id} has unsaved changes`);
      }
    }

    const saveChanges = (): Promise<boolean> => enqueue(writeChanges);

    const actions: RoundActions = {
      startRound: (round, abandonedRoundId) =>
        enqueue(async () => {
          await requireChangesWritten();
          await repository.insertRound(round, abandonedRoundId);
          setStoredRound(round);
        }),

      openRound: (roundId) =>
        enqueue(async () => {
          await requireChangesWritten();
          const round = await repository.findRound(roundId);
          if (!round) {
            throw new Error(`No round has roundId ${roundId}`);
          }
          setStoredRound(round);
          if (round.status === 'paused') {
            setFields({ status: 'in_progress' });
            await writeChanges();
          }
        }),

      removeRound: (roundId) =>
        enqueue(async () => {
          await repository.removeRound(roundId);
          if (storedRound?.id === roundId) {
            setStoredRound(null);
          } else if (storedRound?.compareRoundId === roundId) {
            setFields({ compareRoundId: null });
          }
        }),

      editHole(holeNumber, edit) {
        const round = getRound();
        const editedHole = edit(getHole(round, holeNumber));
        const violation = findHoleViolation(editedHole, round.status);
        if (!violation) {
          setFields({
            holes: round.holes.map((hole) => (hole.number === holeNumber ? editedHole : hole)),
          });
          void saveChanges();
        }
        return violation;
      },

      editRound(fields) {
        setFields(fields);
        void saveChanges();
      },

      setNote: (note) => setFields({ note }),

      saveChanges,

      pauseRound: () => enqueue(() => writeStatus({ status: 'paused', finishedAt: null })),

      finishRound: () =>
        enqueue(async () => {
          if (listUnscoredHoles(getRound()).length > 0) {
            return false;
          }
          return writeStatus({ status: 'finished', finishedAt: new Date().toISOString() });
        }),
    };

    return { round: null, hasFailedSave: false, actions };
  });
}
