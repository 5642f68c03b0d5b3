import {createSocket} from 'node:dgram';
import type {Deadline} from '../../concurrency/deadline.js';
import {EquipmentError} from '../equipmentError.js';
import {
  decodeReply,
  encodeRequest,
  type Request,
  type SendRequest,
} from './request.js';
import type {ConnectionSettings} from './settings.js';

const ATTEMPT_COUNT = 3;

/**
 * The protocol has no request ids, so each request gets its own connected socket:
 * the system drops datagrams from other sources, and a late or duplicated reply
 * finds its port closed instead of answering a later request.
 */
export function createTransport(
  {address, port, serialNumber}: ConnectionSettings,
  requestTimeoutMs: number,
  stopSignal?: AbortSignal,
): SendRequest {
  return <Reply>(request: Request<Reply>, deadline?: Deadline) =>
    new Promise<Reply>((resolve, reject) => {
      const description = `function 0x${request.functionCode.toString(16)} of controller ${serialNumber} at ${address}:${port}`;
      if (stopSignal?.aborted) {
        throw new EquipmentError('offline', `Stopped before ${description}`);
      }
      const packet = encodeRequest(request, serialNumber);
      const socket = createSocket('udp4');
      let attemptCount = 0;
      let attemptTimer: NodeJS.Timeout | undefined;

      function closeSocket() {
        clearTimeout(attemptTimer);
        stopSignal?.removeEventListener('abort', rejectAsUnconfirmed);
        socket.close();
      }

      function rejectAsUnconfirmed() {
        closeSocket();
        reject(new EquipmentError('unconfirmed', `No reply to ${description}`));
      }

      function startAttempt() {
        const isPastDeadline = deadline?.hasPassed();
        if (attemptCount === 0 && isPastDeadline) {
          closeSocket();
          reject(
            new EquipmentError(
              'deadlineExceeded',
              `The deadline passed before ${description}`,
            ),
          );
          return;
        }
        if (attemptCount === 0 || (request.isIdempotent && !isPastDeadline)) {
          socket.send(packet);
        }
        attemptCount += 1;
        attemptTimer = setTimeout(
          attemptCount < ATTEMPT_COUNT ? startAttempt : rejectAsUnconfirmed,
          requestTimeoutMs,
        );
      }

      socket.on('message', datagram => {
        const reply = decodeReply(request, serialNumber, datagram);
        if (reply !== undefined) {
          closeSocket();
          resolve(reply);
        }
      });
      socket.on('error', error => {
        closeSocket();
        reject(
          new EquipmentError(
            'unconfirmed',
            `Socket error in ${description}: ${error.message}`,
          ),
        );
      });
      socket.once('connect', startAttempt);
      stopSignal?.addEventListener('abort', rejectAsUnconfirmed);
      socket.connect(port, address);
    });
}
