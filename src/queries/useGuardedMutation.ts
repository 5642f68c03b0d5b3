import {
  useMutation,
  type MutateOptions,
  type UseMutationOptions,
} from '@tanstack/react-query';
import {useRef} from 'react';

/** A fast server responds between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * `useMutation`, except that `mutate` does nothing while a call is in progress or directly after
 * a successful one. `isPending` cannot guard a button, because a second tap can precede the render.
 */
export function useGuardedMutation<Result, Input = void>(
  options: UseMutationOptions<Result, Error, Input>,
) {
  const mutation = useMutation(options);
  const isPendingRef = useRef(false);
  const lastStartTimeRef = useRef(0);

  function mutate(
    input: Input,
    callbacks?: MutateOptions<Result, Error, Input>,
  ): void {
    const intervalMs = Math.abs(Date.now() - lastStartTimeRef.current);
    if (isPendingRef.current || intervalMs < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    isPendingRef.current = true;
    lastStartTimeRef.current = Date.now();
    mutation
      .mutateAsync(input, callbacks)
      .catch(() => {
        lastStartTimeRef.current = 0;
      })
      .finally(() => {
        isPendingRef.current = false;
      });
  }

  function reset(): void {
    lastStartTimeRef.current = 0;
    mutation.reset();
  }

  const {data, error, variables, isPending, isSuccess} = mutation;
  return {mutate, reset, data, error, variables, isPending, isSuccess};
}
