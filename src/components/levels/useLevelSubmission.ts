import {useRef} from 'react';
import {Keyboard} from 'react-native';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {useSaveLevel} from '../../queries/accessLevelMutations';
import type {LevelForm} from './useLevelForm';

export type LevelSubmission = ReturnType<typeof useLevelSubmission>;

export function useLevelSubmission(
  levelId: string | undefined,
  form: LevelForm,
  onSaved: (level: AccessLevel) => void,
) {
  const save = useSaveLevel(levelId);
  // Validation is asynchronous, so a second tap can arrive before `isPending` renders.
  const isSubmittingRef = useRef(false);

  const submitLevel = form.methods.handleSubmit(values => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    Keyboard.dismiss();
    save.mutate(
      {...values, revision: form.base.revision},
      {
        onSuccess(savedLevel) {
          form.restartFrom(savedLevel);
          onSaved(savedLevel);
        },
        onError(error) {
          if (hasErrorCode(error, 'ACCESS_LEVEL_NAME_IN_USE')) {
            form.methods.setError(
              'name',
              {message: 'levels.errors.nameInUse'},
              {shouldFocus: true},
            );
          }
        },
        onSettled() {
          isSubmittingRef.current = false;
        },
      },
    );
  });

  return {
    submitLevel,
    isSaving: save.isPending,
    /** Excludes the refusal that the name field shows. */
    error: hasErrorCode(save.error, 'ACCESS_LEVEL_NAME_IN_USE')
      ? null
      : save.error,
    clearError: save.reset,
  };
}
