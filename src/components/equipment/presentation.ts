import type {TFunction} from 'i18next';
import type {EquipmentItem} from '../../api/equipmentStatus';
import type {Schemas} from '../../api/types';
import type {Formatter} from '../../i18n/formatter';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import type {IconName} from '../icons';

export const ICON_BY_TYPE: Record<EquipmentItem['type'], IconName> = {
  controller: 'controller',
  panel: 'shield',
  recorder: 'server',
  camera: 'video',
  mailServer: 'mail',
};

export const TONE_BY_STATE: Record<EquipmentItem['state'], Tone> = {
  online: 'secure',
  offline: 'warning',
  fault: 'warning',
  unknown: 'neutral',
  notConfigured: 'neutral',
};

export function getItemName(t: TFunction, item: EquipmentItem): string {
  return item.name ?? t(`equipment.types.${item.type}`);
}

export function describeSince(
  t: TFunction,
  formatter: Formatter,
  {since, state}: EquipmentItem,
): string | undefined {
  return since && state !== 'notConfigured'
    ? t('equipment.since', {time: formatter.formatTimeAndDate(since)})
    : undefined;
}

export function describeClock(t: TFunction, driftSeconds: number): string {
  return driftSeconds === 0
    ? t('equipment.clock.exact')
    : t(`equipment.clock.${driftSeconds > 0 ? 'ahead' : 'behind'}`, {
        seconds: Math.abs(driftSeconds),
      });
}

/** Returns undefined when the controller has every card. */
export function describeCardQueue(
  t: TFunction,
  controller: Schemas['ControllerDetails'],
): string | undefined {
  const {failedCardCount, pendingChangeCount, isReloadingCards} = controller;
  return (
    joinDetails(
      failedCardCount > 0 && t('equipment.failed', {count: failedCardCount}),
      pendingChangeCount > 0 &&
        t('equipment.pending', {count: pendingChangeCount}),
      isReloadingCards && t('equipment.reloading'),
    ) || undefined
  );
}
