import {queryOptions, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {ApiError} from '../api/apiError';
import {getFloorPlanImageUri, uploadFloorPlanImage} from '../api/floorPlans';
import {MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT} from '../generated/floorPlanLimits';
import {useServices} from '../services/services';
import {useSessionManager} from '../session/sessionManager';
import {useApi, useSessionScope} from '../session/sessionScope';
import {useStores} from '../stores';
import {useGuardedMutation} from './useGuardedMutation';

/** An image takes up to 1.4 MB of memory, and storage has it anyway. */
const UNUSED_IMAGE_LIFETIME_MS = 10_000;

/** Returns a stable function that builds the query of an image's URI. It reads the stored image, or else downloads and stores it. */
export function useImageQueryFactory() {
  const {api, credentials} = useSessionScope();
  const {imageStorage} = useSessionManager();
  const {crashReporter} = useServices();
  const sessionStore = useStores().session;

  return useCallback(
    (imageId: string) =>
      queryOptions({
        queryKey: ['floorPlanImage', imageId],
        async queryFn() {
          const storedUri = await imageStorage.readImage(imageId);
          if (storedUri) {
            return storedUri;
          }
          const uri = await getFloorPlanImageUri(api, imageId);
          // A response can arrive after the sign-out that erased the storage.
          if (sessionStore.getState().credentials === credentials) {
            imageStorage
              .writeImage(imageId, uri)
              .catch(crashReporter.reportError);
          }
          return uri;
        },
        staleTime: Infinity,
        gcTime: UNUSED_IMAGE_LIFETIME_MS,
      }),
    [api, credentials, imageStorage, crashReporter, sessionStore],
  );
}

export function useFloorPlanImageUri(imageId: string) {
  return useQuery(useImageQueryFactory()(imageId));
}

/** Opens the system's picker and uploads the file. Resolves to null when the operator cancels. */
export function useUploadFloorPlanImage() {
  const api = useApi();
  const {documentPicker} = useServices();
  return useGuardedMutation({
    async mutationFn() {
      const file = await documentPicker.pickImage(
        MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT,
      );
      if (!file) {
        return null;
      }
      if (!file.content) {
        throw new ApiError('BODY_TOO_LARGE');
      }
      return uploadFloorPlanImage(api, file.content);
    },
  });
}
