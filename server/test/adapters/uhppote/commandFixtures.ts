import {
  type FakeController,
  type ReceivedRequest,
} from '../../support/uhppote/fakeController.js';
import type {FunctionName} from '../../support/uhppote/functionHandlers.js';

export const UNCONFIRMED = {failure: 'unconfirmed'};

/** Hands each request of `functionName` to `handleRequest` in place of the controller. */
export function interceptFunction(
  controller: FakeController,
  functionName: FunctionName,
  handleRequest?: (request: ReceivedRequest) => void,
) {
  controller.setInterceptor(request => {
    if (request.functionName === functionName) {
      handleRequest?.(request);
    }
    return request.functionName === functionName;
  });
}
