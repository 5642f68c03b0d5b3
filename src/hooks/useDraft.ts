import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useStores} from '../stores';
import {selectHasUnsavedInput, type Drafts} from '../stores/draftsStore';

/** Returns, once, the input that the editor held when the previous session expired. */
export function useRestoredDraft<Name extends keyof Drafts>(
  name: Name,
): Partial<Drafts>[Name] {
  const {drafts} = useStores();
  const [restoredDraft] = useState(
    () => drafts.getState().suspendedDrafts[name],
  );
  useEffect(
    () => drafts.getState().discardSuspendedDraft(name),
    [drafts, name],
  );
  return restoredDraft;
}

/** Registers the editor's unsaved input, or undefined while it has none, which `useRestoredDraft` returns after an expiry. */
export function useOpenDraft<Name extends keyof Drafts>(
  name: Name,
  draft: Drafts[Name] | undefined,
): void {
  const {setOpenDraft} = useStores().drafts.getState();
  useEffect(() => {
    setOpenDraft(name, draft);
    return () => setOpenDraft(name, undefined);
  }, [setOpenDraft, name, draft]);
}

export function useHasUnsavedInput(): boolean {
  return useStore(useStores().drafts, selectHasUnsavedInput);
}
