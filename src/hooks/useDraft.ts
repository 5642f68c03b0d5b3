import {useEffect, useState} from 'react';
import {useStores} from '../stores';
import type {Drafts} from '../stores/draftsStore';

/** Returns, once, the input that the editor held when the previous session expired. */
export function useKeptDraft<Name extends keyof Drafts>(
  name: Name,
): Partial<Drafts>[Name] {
  const {drafts} = useStores();
  const [keptDraft] = useState(() => drafts.getState().keptDrafts[name]);
  useEffect(() => drafts.getState().discardKeptDraft(name), [drafts, name]);
  return keptDraft;
}

/** Registers the editor's unsaved input, or undefined while it has none, to be kept if the session expires. */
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
