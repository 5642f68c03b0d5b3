// The fake shares no code with the adapter, so that an encoding mistake cannot cancel itself out.

import {createFirstCardWindow} from './firstCardWindow.js';

export const MODE_CODES = {open: 1, closed: 2, controlled: 3};

export const REASON_CODES = {
  granted: 1,
  hostControl: 5,
  noRight: 6,
  wrongPin: 7,
  doorClosedMode: 11,
  outsideHours: 15,
  unknownCard: 18,
  exitButton: 20,
  contactOpened: 23,
  contactClosed: 24,
  powerOn: 28,
  forced: 38,
  fire: 39,
  remoteOpen: 44,
};

const PLACEHOLDER_CARD_NUMBER = 8;

export type ControllerModel = ReturnType<typeof createControllerModel>;

/** The memory and the decisions of a four-door controller. Cards, profiles and events are kept as packet payloads. */
export function createControllerModel(onEvent: () => void) {
  const doors = Array.from({length: 4}, () => ({
    modeCode: MODE_CODES.controlled,
    unlockSeconds: 5,
    pulseEndTime: 0,
    isContactOpen: false,
    isKeypadActive: false,
    /** The relay stays off whatever the controller acknowledges. */
    isRelayStuck: false,
    passcodes: [] as number[],
    /** A task that has fired holds until the tasks are cleared, while the mode still reads as set. */
    firedTask: null as 'unlock' | 'disablePin' | null,
    firstCardWindow: createFirstCardWindow(),
  }));
  const memory = {
    /** A deleted card leaves null in its slot. */
    cardSlots: [] as (Buffer | null)[],
    maxCardCount: Infinity,
    profilesById: new Map<number, Buffer>(),
    events: [] as Buffer[],
    oldestEventIndex: 1,
    isRecordingDoorEvents: false,
    isHostControlEnabled: false,
    interlockCode: 0,
    antiPassbackCode: 0,
    clockOffsetMs: 0,
    isForcedLockInputActive: false,
    isFireInputActive: false,
    listener: undefined as {address: string; port: number} | undefined,
  };

  let frozenClock: Date | undefined;

  function getDoor(doorNumber: number) {
    const door = doors[doorNumber - 1];
    if (!door) {
      throw new Error(`Expected a doorNumber from 1 to 4, got ${doorNumber}`);
    }
    door.modeCode =
      door.firstCardWindow.takeModeChange(getClock().getTime()) ??
      door.modeCode;
    return door;
  }

  /** The wall-clock time, as a Date to be read in UTC. */
  const getClock = () =>
    frozenClock ?? new Date(Date.now() + memory.clockOffsetMs);

  /** YYYYMMDDHHmmss */
  const getClockDigits = () =>
    getClock().toISOString().replace(/\D/g, '').slice(0, 14);

  const findCard = (cardNumber: number) =>
    memory.cardSlots.find(card => card?.readUInt32LE(0) === cardNumber);

  function logEvent(
    reasonCode: number,
    doorNumber = 1,
    cardNumber = PLACEHOLDER_CARD_NUMBER,
  ) {
    const event = Buffer.alloc(20);
    event.writeUInt32LE(memory.events.length + 1, 0);
    event.set(
      [
        reasonCode <= REASON_CODES.unknownCard ? 1 : 2,
        Number(reasonCode === REASON_CODES.granted),
        doorNumber,
        1,
      ],
      4,
    );
    event.writeUInt32LE(cardNumber, 8);
    event.write(getClockDigits(), 12, 'hex');
    event.writeUInt8(reasonCode, 19);
    memory.events.push(event);
    onEvent();
  }

  function startPulse(doorNumber: number) {
    const door = getDoor(doorNumber);
    door.pulseEndTime = Date.now() + door.unlockSeconds * 1000;
  }

  /** As on the device, a missing profile allows every hour, and a segment includes its last minute. */
  function isProfileActive(profileId: number): boolean {
    const profile = memory.profilesById.get(profileId);
    if (!profile) {
      return true;
    }
    const time = getClockDigits().slice(8, 12);
    const isWeekdayActive = profile[9 + ((getClock().getUTCDay() + 6) % 7)];
    const isSegmentActive = [16, 20, 24].some(
      offset =>
        profile.toString('hex', offset, offset + 2) <= time &&
        time <= profile.toString('hex', offset + 2, offset + 4),
    );
    const linkedProfileId = profile.readUInt8(28);
    return (
      (isWithinDates(profile, 1) && !!isWeekdayActive && isSegmentActive) ||
      (linkedProfileId !== 0 && isProfileActive(linkedProfileId))
    );
  }

  function isWithinDates(payload: Buffer, offset: number): boolean {
    const date = getClockDigits().slice(0, 8);
    return (
      payload.toString('hex', offset, offset + 4) <= date &&
      date <= payload.toString('hex', offset + 4, offset + 8)
    );
  }

  function decideSwipe(doorNumber: number, cardNumber: number, pin: number) {
    const door = getDoor(doorNumber);
    const card = findCard(cardNumber);
    if (memory.isHostControlEnabled) {
      return REASON_CODES.hostControl;
    }
    if (!card) {
      return REASON_CODES.unknownCard;
    }
    const permission = card.readUInt8(11 + doorNumber);
    if (permission === 0) {
      return REASON_CODES.noRight;
    }
    if (
      !isWithinDates(card, 4) ||
      (permission > 1 && !isProfileActive(permission))
    ) {
      return REASON_CODES.outsideHours;
    }
    const isPinChecked = door.isKeypadActive && door.firedTask !== 'disablePin';
    if (isPinChecked && ![0, pin].includes(card.readUIntLE(16, 3))) {
      return REASON_CODES.wrongPin;
    }
    return door.modeCode === MODE_CODES.closed
      ? REASON_CODES.doorClosedMode
      : REASON_CODES.granted;
  }

  return {
    doors,
    memory,
    getDoor,
    getClock,
    getClockDigits,
    findCard,
    logEvent,
    startPulse,

    listCardNumbers: () =>
      memory.cardSlots.flatMap(card => (card ? card.readUInt32LE(0) : [])),

    isRelayActive(doorNumber: number): boolean {
      const {modeCode, pulseEndTime, isRelayStuck, firedTask} =
        getDoor(doorNumber);
      const isPulsing =
        modeCode === MODE_CODES.controlled && Date.now() < pulseEndTime;
      return (
        !isRelayStuck &&
        (modeCode === MODE_CODES.open || isPulsing || firedTask === 'unlock')
      );
    },

    /** Returns whether the door unlocked. */
    swipeCard(doorNumber: number, cardNumber: number, pin = 0): boolean {
      const reasonCode = decideSwipe(doorNumber, cardNumber, pin);
      if (reasonCode === REASON_CODES.granted) {
        startPulse(doorNumber);
      }
      logEvent(reasonCode, doorNumber, cardNumber);
      return reasonCode === REASON_CODES.granted;
    },

    /** Decides a swipe with the clock at `clock`, without a pulse or an event. */
    isGrantedAt(clock: Date, doorNumber: number, cardNumber: number): boolean {
      frozenClock = clock;
      const reasonCode = decideSwipe(doorNumber, cardNumber, 0);
      frozenClock = undefined;
      return reasonCode === REASON_CODES.granted;
    },

    /** Returns whether the door unlocked. */
    enterPasscode(doorNumber: number, passcode: number): boolean {
      const isAccepted = getDoor(doorNumber).passcodes.includes(passcode);
      if (isAccepted) {
        startPulse(doorNumber);
      }
      return isAccepted;
    },

    /** Stores a card as other software would: valid from 2020 to 2040 at all hours on `doorNumbers`. */
    storeForeignCard(cardNumber: number, doorNumbers = [1], pin = 0) {
      const card = Buffer.alloc(56);
      card.writeUInt32LE(cardNumber, 0);
      card.write('2020010120401231', 4, 'hex');
      doorNumbers.forEach(doorNumber => card.writeUInt8(1, 11 + doorNumber));
      card.writeUIntLE(pin, 16, 3);
      memory.cardSlots.push(card);
    },

    setContactOpen(doorNumber: number, isOpen: boolean) {
      getDoor(doorNumber).isContactOpen = isOpen;
      if (memory.isRecordingDoorEvents) {
        logEvent(
          isOpen ? REASON_CODES.contactOpened : REASON_CODES.contactClosed,
          doorNumber,
        );
      }
    },
  };
}
