import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useImageQueryFactory} from '../queries/floorPlanImages';
import {FLOOR_PLAN_LIST, useFloorPlans} from '../queries/floorPlans';
import {useServices} from '../services/services';
import {useIsOnline} from '../session/connectionHooks';
import {useSessionManager} from '../session/sessionManager';
import {applyJitter} from '../utils/jitter';
import {useLiveList} from './useLiveList';

/** Spreads the consoles' downloads of a new image. A plan that is opened loads at once. */
const MAX_DOWNLOAD_DELAY_MS = 20_000;

/** Keeps the plans current, and exactly their images in storage. Each connection retries a failed download. */
export function useLiveFloorPlans(): void {
  useLiveList(FLOOR_PLAN_LIST);
  const queryClient = useQueryClient();
  const {imageStorage} = useSessionManager();
  const {crashReporter} = useServices();
  const createImageQuery = useImageQueryFactory();
  const isOnline = useIsOnline();
  const floorPlans = useFloorPlans().data;

  useEffect(() => {
    if (!floorPlans || !isOnline) {
      return;
    }
    const imageIds = floorPlans.map(({image}) => image.id);
    let isCanceled = false;

    async function synchronizeImages() {
      await imageStorage.retainImages(imageIds);
      for (const imageId of imageIds) {
        if (!(await imageStorage.hasImage(imageId)) && !isCanceled) {
          // The query cache can hold an image that storage lacks, such as an upload that `retainImages` deleted before its plan was saved.
          await queryClient.prefetchQuery({
            ...createImageQuery(imageId),
            staleTime: 0,
          });
        }
      }
    }

    const timer = setTimeout(
      () => synchronizeImages().catch(crashReporter.reportError),
      applyJitter(MAX_DOWNLOAD_DELAY_MS),
    );
    return () => {
      isCanceled = true;
      clearTimeout(timer);
    };
  }, [
    floorPlans,
    isOnline,
    imageStorage,
    queryClient,
    createImageQuery,
    crashReporter,
  ]);
}
