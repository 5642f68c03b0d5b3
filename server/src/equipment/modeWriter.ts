import {DateTime} from 'luxon';
import {EquipmentError} from '../adapters/equipmentError.js';
import {createDeadline, type Deadline} from '../concurrency/deadline.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import type {RequiredMode} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';

const OPENING_RETRY_MS = 10_000;
/** Firmware without the relock function lets each attempt time out, which delays the controller's other requests. */
const RELOCK_RETRY_MS = 60_000;
const RELOCK_FAULT_DURATION_MS = 5 * 60_000;

type Opening = {
  relockAt: Date | undefined;
  /** The local date and UTC offset for which the relock was armed. */
  localDay: string;
  isConfirmed: boolean;
  retryDeadline: Deadline;
};

export type ModeWriter = ReturnType<typeof createModeWriter>;

export function isRelockUnavailable(error: unknown): boolean {
  return (
    error instanceof EquipmentError && error.failure === 'relockUnavailable'
  );
}

const createTimeout = (durationMs: number) =>
  createDeadline(new Date(Date.now() + durationMs));

/** Sends every mode change, and remembers the relock with which each access point was last opened. */
export function createModeWriter(
  {adapters, installation}: EquipmentContext,
  store: AccessPointStore,
) {
  const openingsByRecord = new Map<AccessPointRecord, Opening>();
  let cachedDay = {minute: -1, text: ''};

  function getLocalDay(): string {
    const minute = Math.floor(Date.now() / 60_000);
    if (minute !== cachedDay.minute) {
      const now = DateTime.now().setZone(installation.timeZone);
      cachedDay = {minute, text: `${now.toISODate()} ${now.offset}`};
    }
    return cachedDay.text;
  }

  async function openAccessPoint(
    record: AccessPointRecord,
    relockAt: Date | undefined,
    deadline: Deadline | undefined,
  ) {
    const opening: Opening = {
      relockAt,
      localDay: getLocalDay(),
      isConfirmed: false,
      retryDeadline: createTimeout(OPENING_RETRY_MS),
    };
    openingsByRecord.set(record, opening);
    try {
      store.applyStatus(
        await adapters.accessControl.setMode(record.definition.id, 'open', {
          deadline,
          relockAt,
        }),
      );
    } catch (error) {
      if (isRelockUnavailable(error)) {
        opening.retryDeadline = createTimeout(RELOCK_RETRY_MS);
        store.updateRecord(record, {
          relockFaultDeadline: createTimeout(RELOCK_FAULT_DURATION_MS),
        });
      }
      throw error;
    }
    opening.isConfirmed = true;
    if (relockAt && record.relockFaultDeadline) {
      store.updateRecord(record, {relockFaultDeadline: null});
    }
  }

  return {
    /** Resolves once the relay has followed. `deadline` applies only to an opening: securing is never too late. */
    async writeMode(
      record: AccessPointRecord,
      {mode, relockAt}: RequiredMode,
      deadline?: Deadline,
    ): Promise<void> {
      if (mode === 'open') {
        return openAccessPoint(record, relockAt, deadline);
      }
      store.applyStatus(
        await adapters.accessControl.setMode(record.definition.id, mode),
      );
    },
    /** True at once when the relock must move, and after the retry interval when the last opening failed or did not last. */
    isOpeningDue(record: AccessPointRecord, {relockAt}: RequiredMode): boolean {
      const opening = openingsByRecord.get(record);
      if (
        !opening ||
        opening.relockAt?.getTime() !== relockAt?.getTime() ||
        (relockAt && opening.localDay !== getLocalDay())
      ) {
        return true;
      }
      const isInEffect = opening.isConfirmed && record.status?.mode === 'open';
      return !isInEffect && opening.retryDeadline.hasPassed();
    },
    clearOpening: (record: AccessPointRecord) =>
      void openingsByRecord.delete(record),
  };
}
