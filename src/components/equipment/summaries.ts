import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/types';
import {joinDetails} from '../../utils/text';

type Counts = Required<Schemas['DashboardCounts']>;

/** Returns undefined unless the recorder or a camera is offline. */
export function describeVideoFault(
  t: TFunction,
  {isRecorderOffline, offlineCameraCount}: Counts['video'],
): string | undefined {
  if (isRecorderOffline) {
    return t('equipment.causes.recorderOffline.title');
  }
  return offlineCameraCount > 0
    ? t('equipment.summary.offlineCameras', {count: offlineCameraCount})
    : undefined;
}

export function describeEquipmentCounts(
  t: TFunction,
  {totalCount, offlineCount, faultCount, unknownCount}: Counts['equipment'],
): string {
  return (
    joinDetails(
      offlineCount > 0 &&
        t('equipment.summary.offline', {count: offlineCount, totalCount}),
      faultCount > 0 && t('equipment.summary.faults', {count: faultCount}),
      unknownCount > 0 && t('equipment.summary.unknown', {count: unknownCount}),
    ) || t('equipment.summary.online', {count: totalCount})
  );
}
