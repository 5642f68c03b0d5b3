import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';
import {createControllerModel} from './controllerModel.js';
import {
  FUNCTION_CODES,
  HANDLERS_BY_FUNCTION,
  type FunctionName,
} from './functionHandlers.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const FUNCTION_NAMES = Object.keys(FUNCTION_CODES) as FunctionName[];

export type ReceivedRequest = {
  functionName: FunctionName;
  packet: Buffer;
  senderPort: number;
  /** Applies the request to the controller and returns its reply. */
  execute: () => Buffer;
  sendReply: (datagram: Buffer) => void;
};

/** Stands for the network. It returns true when it has dealt with the request itself. */
type Interceptor = (request: ReceivedRequest) => boolean;

export type FakeController = Awaited<ReturnType<typeof startFakeController>>;

/** Binds a free loopback port until the current test ends. */
export async function openLoopbackSocket() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => void socket.close());
  return socket;
}

/** A UHPPOTE controller on loopback UDP. */
export async function startFakeController(serialNumber = 423100001) {
  const socket = await openLoopbackSocket();
  const model = createControllerModel(pushStatus);
  const requests: ReceivedRequest[] = [];
  let interceptor: Interceptor | undefined;
  let isOnline = true;

  function executeFunction(functionName: FunctionName, payload: Buffer) {
    const reply = Buffer.alloc(64);
    reply.set([0x17, FUNCTION_CODES[functionName]]);
    reply.writeUInt32LE(serialNumber, 4);
    reply.set(HANDLERS_BY_FUNCTION[functionName](model, payload), 8);
    return reply;
  }

  function pushStatus() {
    const {listener} = model.memory;
    if (isOnline && listener?.address === LOOPBACK_ADDRESS) {
      const packet = executeFunction('getStatus', Buffer.alloc(0));
      // Firmware 6.62 starts a pushed event with 0x19.
      packet[0] = 0x19;
      socket.send(packet, listener.port, listener.address);
    }
  }

  socket.on('message', (packet, sender) => {
    const functionName = FUNCTION_NAMES.find(
      name => FUNCTION_CODES[name] === packet[1],
    );
    if (
      !isOnline ||
      !functionName ||
      packet.length !== 64 ||
      packet[0] !== 0x17 ||
      packet.readUInt32LE(4) !== serialNumber
    ) {
      return;
    }
    const request: ReceivedRequest = {
      functionName,
      packet,
      senderPort: sender.port,
      execute: () => executeFunction(functionName, packet.subarray(8)),
      sendReply: datagram => socket.send(datagram, sender.port, sender.address),
    };
    requests.push(request);
    const isPastLastSlot =
      functionName === 'getCardByIndex' &&
      packet.readUInt32LE(8) > model.memory.maxCardCount;
    if (!isPastLastSlot && !interceptor?.(request)) {
      request.sendReply(request.execute());
    }
  });

  return {
    ...model,
    connection: {
      serialNumber,
      address: LOOPBACK_ADDRESS,
      port: socket.address().port,
    },
    requests,
    listRequests: (functionName: FunctionName) =>
      requests.filter(request => request.functionName === functionName),
    setInterceptor(newInterceptor?: Interceptor) {
      interceptor = newInterceptor;
    },
    /** An offline controller keeps deciding swipes and logging events. */
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
    },
  };
}
