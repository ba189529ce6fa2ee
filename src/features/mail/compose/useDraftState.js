import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '../../../components';
import { showToast } from '../../../design-system';
import { hasSameContent } from './draftRules';
import { useDraftStore } from './drafts';

const SAVE_DELAY_MS = 500;

/**
 * Holds a draft and stores it while the user types, when the app goes to the background and when
 * the composer closes. A new mail that the user has not changed is not stored.
 *
 * `saveDraft(changes)` stores at once. `removeDraft()` deletes the draft until the next `saveDraft`.
 */
export function useDraftState(initialDraft) {
  const storeDraft = useDraftStore();
  const [draft, setDraft] = useState(initialDraft);
  const state = useRef({ draft: initialDraft, isStored: false, isRemoved: false, timeout: null });

  const flushDraft = useCallback(() => {
    const { current } = state;
    clearTimeout(current.timeout);
    if (current.isRemoved || (!current.isStored && hasSameContent(initialDraft, current.draft))) {
      return false;
    }
    current.isStored = true;
    storeDraft(current.draft.id, current.draft).catch(showErrorToast);
    return true;
  }, [initialDraft, storeDraft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      if (flushDraft()) {
        showToast({ message: 'Saved in Drafts' });
      }
    };
  }, [flushDraft]);

  /** `changes` holds fields, or is a function of the current draft that returns them. */
  function changeDraft(changes) {
    const { current } = state;
    current.draft = {
      ...current.draft,
      ...(typeof changes === 'function' ? changes(current.draft) : changes),
    };
    setDraft(current.draft);
    clearTimeout(current.timeout);
    current.timeout = setTimeout(flushDraft, SAVE_DELAY_MS);
  }

  function saveDraft(changes) {
    changeDraft(changes);
    Object.assign(state.current, { isStored: true, isRemoved: false });
    return storeDraft(state.current.draft.id, state.current.draft);
  }

  function removeDraft() {
    state.current.isRemoved = true;
    return storeDraft(state.current.draft.id, null);
  }

  return { draft, changeDraft, saveDraft, removeDraft };
}
