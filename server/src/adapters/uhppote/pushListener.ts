import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import type {Logger} from 'pino';
import {StartupError} from '../../runtime/startupError.js';
import {isExpectedPacket, STATUS_FUNCTION_CODE} from './packet.js';
import type {ControllerSettings} from './settings.js';

/** A pushed event can be lost, repeated or late, so only its sender is reported, never its contents. */
export async function startPushListener(
  {address, port}: {address: string; port: number},
  controllers: ControllerSettings[],
  logger: Logger,
  onPush: (controllerId: string) => void,
) {
  const socket = createSocket('udp4');
  await once(socket.bind(port, address), 'listening').catch((error: Error) => {
    socket.close();
    throw new StartupError(
      `Cannot listen for controller events on ${address}:${port}: ${error.message}`,
    );
  });
  socket.on('error', error =>
    logger.warn({err: error}, 'Controller event listener failed'),
  );
  socket.on('message', (datagram, sender) => {
    const controller = controllers.find(
      candidate =>
        candidate.address === sender.address &&
        isExpectedPacket(
          datagram,
          STATUS_FUNCTION_CODE,
          candidate.serialNumber,
        ),
    );
    if (controller) {
      onPush(controller.id);
    }
  });
  return {close: () => once(socket.close(), 'close')};
}
