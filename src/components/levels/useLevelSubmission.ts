import {useEffect, useRef} from 'react';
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

  const isNameInUse = hasErrorCode(save.error, 'ACCESS_LEVEL_NAME_IN_USE');
  const {setError} = form.methods;
  // The field is read-only until the refusal has rendered, and a phone does not focus a read-only field.
  useEffect(() => {
    if (isNameInUse) {
      setError(
        'name',
        {message: 'levels.errors.nameInUse'},
        {shouldFocus: true},
      );
    }
  }, [isNameInUse, save.error, setError]);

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
    error: isNameInUse ? null : save.error,
    clearError: save.reset,
  };
}
