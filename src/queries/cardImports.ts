import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {ApiError, UnconfirmedWriteError} from '../api/apiError';
import {
  importCards,
  inspectImportFile,
  type CardImport,
  type InspectedColumn,
} from '../api/cardImports';
import {
  convertToImportQuery,
  createDraft,
  formatColumnParameters,
  getNumberKey,
  MAX_IMPORT_BYTE_COUNT,
  type ImportDraft,
  type ImportSource,
} from '../domain/cardImport';
import {useOpenDraft, useRestoredDraft} from '../hooks/useDraft';
import {useServices} from '../services/services';
import {useApi} from '../session/sessionScope';
import {LEVELS_QUERY_KEY} from './accessLevels';
import {CARDS_QUERY_KEY} from './cards';
import {reloadQueries} from './queryClient';
import {useWrite} from './useWrite';

export type CardImportFlow = ReturnType<typeof useCardImport>;

type Submission = {draft: ImportDraft; preview: CardImport};

/** Picks a file, lets the operator map its columns, previews it, and imports what was previewed. */
export function useCardImport() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {documentPicker} = useServices();
  const [draft, setDraft] = useState(useRestoredDraft('cardImport'));
  useOpenDraft('cardImport', draft);

  const inspection = useMutation({
    mutationFn: async (source: ImportSource & {previousDraft?: ImportDraft}) =>
      inspectImportFile(api, getContent(source), {sheet: source.sheet}),
  });
  const recount = useMutation({
    mutationFn: async (input: ImportDraft) =>
      inspectImportFile(api, getContent(input), {
        sheet: input.sheet,
        column: formatColumnParameters(input.columns),
      }),
  });
  const preview = useMutation({
    mutationFn: async (input: ImportDraft) =>
      importCards(api, getContent(input), {
        ...convertToImportQuery(input),
        dryRun: 'true',
      }),
  });
  const submission = useWrite({
    name: 'cardImport',
    send: (client, input: Submission) =>
      importCards(client, getContent(input.draft), {
        ...convertToImportQuery(input.draft),
        dryRun: 'false',
        expectedChangeHash: input.preview.changeHash,
      }),
    onSuccess() {
      setDraft(undefined);
      reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});
      reloadQueries(queryClient, {queryKey: LEVELS_QUERY_KEY});
    },
    onError(error, input) {
      // After an import whose response was lost, a preview would report the imported numbers as problems.
      if (!(error instanceof UnconfirmedWriteError)) {
        preview.mutate(input.draft);
      }
    },
  });
  const picker = useMutation({
    mutationFn: () => documentPicker.pickSpreadsheet(MAX_IMPORT_BYTE_COUNT),
    onSuccess: file => file && inspectFile({file}),
  });

  function closePreview() {
    submission.reset();
    preview.reset();
  }

  function inspectFile(source: ImportSource) {
    const previousDraft = draft ?? inspection.variables?.previousDraft;
    closePreview();
    recount.reset();
    setDraft(undefined);
    inspection.mutate(
      {...source, previousDraft},
      {
        onSuccess(result) {
          const newDraft = createDraft(source, result, previousDraft);
          setDraft(newDraft);
          updateEnrolledCount(newDraft, result.columns);
        },
      },
    );
  }

  function editDraft(changes: Partial<ImportDraft>) {
    setDraft(current => current && {...current, ...changes, isEdited: true});
  }

  function updateEnrolledCount(
    input: ImportDraft,
    countedColumns: InspectedColumn[],
  ) {
    if (getNumberKey(input.columns) !== getNumberKey(countedColumns)) {
      recount.mutate(input);
    }
  }

  function setColumns(columns: InspectedColumn[]) {
    editDraft({columns});
    if (draft) {
      updateEnrolledCount({...draft, columns}, draft.columns);
    }
  }

  return {
    draft,
    /** Undefined while it is being counted for other columns. */
    enrolledCount: (recount.isIdle ? draft : recount.data)?.enrolledCount,
    picker,
    inspection,
    preview,
    submission,
    inspectFile,
    editDraft,
    setColumns,
    closePreview,
  };
}

function getContent({file}: ImportSource): ArrayBuffer {
  if (file.content === null) {
    throw new ApiError('BODY_TOO_LARGE');
  }
  return file.content;
}
