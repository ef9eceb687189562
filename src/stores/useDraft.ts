import { useState } from 'react';
import { createStore, useStore } from 'zustand';

/** Merges fields into a draft. */
export type DraftUpdater<Draft> = (
  fields: Partial<Draft> | ((draft: Draft) => Partial<Draft>),
) => void;

interface DraftState<Draft> {
  draft: Draft;
  isDirty: boolean;
  updateDraft: DraftUpdater<Draft>;
}

/** Holds a form's JSON-serializable draft in a store that lives as long as the form. */
export function useDraft<Draft extends object>(createDraft: () => Draft): DraftState<Draft> {
  const [store] = useState(() => createStore<Draft>(createDraft));
  const draft = useStore(store);
  const isDirty = JSON.stringify(draft) !== JSON.stringify(store.getInitialState());
  return { draft, isDirty, updateDraft: store.setState };
}
