import {createContext, use, useEffect, useRef} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import type {View} from 'react-native';

export type FieldErrorRegistry = {
  /** The views of the fields that show an error. */
  invalidViews: Set<View>;
  scrollToFirstError: () => void;
};

/** Provided by ScrollContent. */
export const FieldErrorContext = createContext<FieldErrorRegistry | null>(null);

/** Returns the ref for a field's view, which is a scroll target while `error` is set. */
export function useInvalidFieldRef(error: string | undefined) {
  const registry = use(FieldErrorContext);
  const viewRef = useRef<View>(null);
  const isInvalid = error !== undefined;
  useEffect(() => {
    const view = viewRef.current;
    if (!view || !isInvalid) {
      return undefined;
    }
    registry?.invalidViews.add(view);
    return () => {
      registry?.invalidViews.delete(view);
    };
  }, [registry, isInvalid]);
  return viewRef;
}

/**
 * Scrolls to the topmost error after each submit, and after a refusal of type "server".
 * FormTextField calls it. A form without one calls it inside its ScrollContent.
 */
export function useScrollToFirstError<Values extends FieldValues>(
  control: Control<Values>,
): void {
  const registry = use(FieldErrorContext);
  const {submitCount, errors} = useFormState({control});
  const isRefused = Object.values(errors).some(
    error => error?.type === 'server',
  );

  useEffect(() => {
    if (!registry || submitCount === 0) {
      return undefined;
    }
    // The fields render their errors and register in the same frame.
    const frameId = requestAnimationFrame(registry.scrollToFirstError);
    return () => cancelAnimationFrame(frameId);
  }, [registry, submitCount, isRefused]);
}
