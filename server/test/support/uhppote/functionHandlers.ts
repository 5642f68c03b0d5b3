import {REASON_CODES, type ControllerModel} from './controllerModel.js';

export const FUNCTION_CODES = {
  getStatus: 0x20,
  setTime: 0x30,
  openDoor: 0x40,
  putCard: 0x50,
  deleteCard: 0x52,
  getCardCount: 0x58,
  getCard: 0x5a,
  getCardByIndex: 0x5c,
  setDoorControl: 0x80,
  getDoorControl: 0x82,
  setAntiPassback: 0x84,
  setTimeProfile: 0x88,
  setPasscodes: 0x8c,
  recordDoorEvents: 0x8e,
  setListener: 0x90,
  getTimeProfile: 0x98,
  setHostControl: 0xa0,
  setInterlock: 0xa2,
  activateKeypads: 0xa4,
  clearTasks: 0xa6,
  setFirstCardWindow: 0xaa,
  refreshTasks: 0xac,
  getEvent: 0xb0,
} as const;

export type FunctionName = keyof typeof FUNCTION_CODES;

/** Takes and returns the bytes that follow the 8-byte header. */
type Handler = (model: ControllerModel, payload: Buffer) => ArrayLike<number>;

const MAGIC_WORD = 0x55aaaa55;
const SUCCESS = [1];
const FAILURE = [0];
const NOT_FOUND: number[] = [];
const DELETED_CARD = [0xff, 0xff, 0xff, 0xff];

const getDoorControl: Handler = (model, payload) => {
  const {modeCode, unlockSeconds} = model.getDoor(payload.readUInt8(0));
  return [payload.readUInt8(0), modeCode, unlockSeconds];
};

export const HANDLERS_BY_FUNCTION: Record<FunctionName, Handler> = {
  getStatus(model) {
    const status = Buffer.alloc(56);
    model.memory.events.at(-1)?.copy(status);
    let relayBits = 0;
    model.doors.forEach((door, doorIndex) => {
      status[20 + doorIndex] = Number(door.isContactOpen);
      relayBits += Number(model.isRelayActive(doorIndex + 1)) * 2 ** doorIndex;
    });
    status[41] = relayBits;
    status[42] =
      Number(model.memory.isForcedLockInputActive) +
      2 * Number(model.memory.isFireInputActive);
    status.write(model.getClockDigits().slice(8), 29, 'hex');
    status.write(model.getClockDigits().slice(2, 8), 43, 'hex');
    return status;
  },

  setTime(model, payload) {
    const isoTime = payload
      .toString('hex', 0, 7)
      .replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z');
    model.memory.clockOffsetMs = Date.parse(isoTime) - Date.now();
    return payload;
  },

  // Like the device, it reports success whether or not the relay moves.
  openDoor(model, payload) {
    model.startPulse(payload.readUInt8(0));
    model.logEvent(REASON_CODES.remoteOpen, payload.readUInt8(0));
    return SUCCESS;
  },

  putCard(model, payload) {
    const {cardSlots, maxCardCount} = model.memory;
    const storedCard = model.findCard(payload.readUInt32LE(0));
    if (storedCard) {
      payload.copy(storedCard);
    } else if (model.listCardNumbers().length < maxCardCount) {
      // A full slot list reuses a deleted card's slot.
      const slotIndex =
        cardSlots.length < maxCardCount
          ? cardSlots.length
          : cardSlots.indexOf(null);
      cardSlots[slotIndex] = Buffer.from(payload);
    } else {
      return FAILURE;
    }
    return SUCCESS;
  },

  deleteCard(model, payload) {
    const card = model.findCard(payload.readUInt32LE(0));
    if (!card) {
      return FAILURE;
    }
    model.memory.cardSlots[model.memory.cardSlots.indexOf(card)] = null;
    return SUCCESS;
  },

  getCardCount(model) {
    const reply = Buffer.alloc(4);
    reply.writeUInt32LE(model.listCardNumbers().length);
    return reply;
  },

  getCard: (model, payload) =>
    model.findCard(payload.readUInt32LE(0)) ?? NOT_FOUND,

  getCardByIndex(model, payload) {
    const card = model.memory.cardSlots[payload.readUInt32LE(0) - 1];
    return card === null ? DELETED_CARD : (card ?? NOT_FOUND);
  },

  setDoorControl(model, payload) {
    const door = model.getDoor(payload.readUInt8(0));
    door.modeCode = payload.readUInt8(1);
    door.unlockSeconds = payload.readUInt8(2);
    return getDoorControl(model, payload);
  },

  getDoorControl,

  setTimeProfile(model, payload) {
    model.memory.profilesById.set(payload.readUInt8(0), Buffer.from(payload));
    return SUCCESS;
  },

  getTimeProfile: (model, payload) =>
    model.memory.profilesById.get(payload.readUInt8(0)) ?? NOT_FOUND,

  recordDoorEvents(model, payload) {
    model.memory.isRecordingDoorEvents = payload[0] === 1;
    return SUCCESS;
  },

  setListener(model, payload) {
    model.memory.listener = {
      address: payload.subarray(0, 4).join('.'),
      port: payload.readUInt16LE(4),
    };
    return SUCCESS;
  },

  activateKeypads(model, payload) {
    model.doors.forEach((door, doorIndex) => {
      door.isKeypadActive = payload[doorIndex] === 1;
    });
    return SUCCESS;
  },

  setFirstCardWindow(model, payload) {
    model.getDoor(payload.readUInt8(0)).firstCardWindow.setPayload(payload);
    return SUCCESS;
  },

  refreshTasks(model, payload) {
    if (payload.readUInt32LE(0) !== MAGIC_WORD) {
      return FAILURE;
    }
    for (const door of model.doors) {
      door.firstCardWindow.activate(model.getClock().getTime());
    }
    return SUCCESS;
  },

  setPasscodes(model, payload) {
    model.getDoor(payload.readUInt8(0)).passcodes = [4, 8, 12, 16]
      .map(offset => payload.readUInt32LE(offset))
      .filter(passcode => passcode !== 0);
    return SUCCESS;
  },

  clearTasks(model, payload) {
    if (payload.readUInt32LE(0) !== MAGIC_WORD) {
      return FAILURE;
    }
    for (const door of model.doors) {
      door.firedTask = null;
    }
    return SUCCESS;
  },

  setHostControl(model, payload) {
    if (payload.readUInt32LE(0) !== MAGIC_WORD) {
      return FAILURE;
    }
    model.memory.isHostControlEnabled = payload[4] === 1;
    return SUCCESS;
  },

  setInterlock(model, payload) {
    model.memory.interlockCode = payload.readUInt8(0);
    return SUCCESS;
  },

  setAntiPassback(model, payload) {
    model.memory.antiPassbackCode = payload.readUInt8(0);
    return SUCCESS;
  },

  getEvent({memory: {events, oldestEventIndex}}, payload) {
    const index = payload.readUInt32LE(0) || oldestEventIndex;
    if (index < oldestEventIndex) {
      return [...payload.subarray(0, 4), 0xff];
    }
    return events.at(index === 0xffffffff ? -1 : index - 1) ?? NOT_FOUND;
  },
};
