import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {ApiError, UnconfirmedWriteError} from '../api/apiError';
import {importCards, type DateOrder} from '../api/cardImports';
import type {WriteClient} from '../api/writeClient';
import {MAX_IMPORT_BYTE_COUNT} from '../domain/cardImport';
import type {PickedFile} from '../services/documentPicker';
import {useServices} from '../services/services';
import {useApi} from '../session/sessionScope';
import {LEVELS_QUERY_KEY} from './accessLevels';
import {CARDS_QUERY_KEY} from './cards';
import {reloadQueries} from './queryClient';
import {useWrite} from './useWrite';

export type ImportInput = {file: PickedFile; dateOrder?: DateOrder};
export type CardImportFlow = ReturnType<typeof useCardImport>;

/** Picks a file, previews it, and imports what was previewed. Rows that name no level get `defaultLevelIds`. */
export function useCardImport() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {documentPicker} = useServices();
  const [defaultLevelIds, setDefaultLevelIds] = useState<string[]>([]);

  async function sendFile(
    client: WriteClient,
    {file, dateOrder}: ImportInput,
    isDryRun: boolean,
  ) {
    if (file.content === null) {
      throw new ApiError('BODY_TOO_LARGE');
    }
    return importCards(client, file.content, {
      dryRun: `${isDryRun}`,
      dateOrder,
      defaultLevelId: defaultLevelIds,
    });
  }

  const preview = useMutation({
    mutationFn: (input: ImportInput) => sendFile(api, input, true),
  });
  const submission = useWrite({
    name: 'cardImport',
    send: (client, input: ImportInput) => sendFile(client, input, false),
    onSuccess() {
      reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});
      reloadQueries(queryClient, {queryKey: LEVELS_QUERY_KEY});
    },
    onError(error, input) {
      // After an import whose response was lost, a preview would report the imported numbers as problems.
      if (!(error instanceof UnconfirmedWriteError)) {
        preview.mutate(input);
      }
    },
  });
  const picker = useMutation({
    mutationFn: () => documentPicker.pickCsvFile(MAX_IMPORT_BYTE_COUNT),
    onSuccess(file) {
      if (file) {
        submission.reset();
        preview.mutate({file});
      }
    },
  });

  return {picker, preview, submission, defaultLevelIds, setDefaultLevelIds};
}
