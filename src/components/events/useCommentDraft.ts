import {useState} from 'react';
import {useOpenDraft, useRestoredDraft} from '../../hooks/useDraft';

/** The text of a sheet about `subjectId`. It is stored outside the sheet, so that neither a tap on the backdrop nor an expired session loses it. */
export function useCommentDraft(
  draftKey: string,
  subjectId: string | undefined,
) {
  const [draft, setDraft] = useState(useRestoredDraft(`comment:${draftKey}`));
  useOpenDraft(`comment:${draftKey}`, draft?.comment ? draft : undefined);
  return {
    comment: draft && draft.subjectId === subjectId ? draft.comment : '',
    setComment: (comment: string) =>
      subjectId !== undefined && setDraft({subjectId, comment}),
    clearComment: () => setDraft(undefined),
  };
}
