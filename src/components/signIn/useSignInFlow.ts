import {useEffect, useEffectEvent, useState} from 'react';
import type {TwoStepSetup} from '../../api/account';
import {hasErrorCode} from '../../api/apiError';
import type {ServerProfile} from '../../domain/serverProfile';
import {isLockoutError, type SignInInput} from '../../domain/signInForm';
import {useSignIn} from '../../queries/signIn';

/** A step holds an accepted password, which the next person at a shared device must not inherit. */
const STEP_TIMEOUT_MS = 15 * 60_000;

/** What the server asks for after the password. `input` is repeated with the answer. */
export type SignInStep = {input: SignInInput} & (
  {name: 'newPassword' | 'code'} | {name: 'setup'; setup: TwoStepSetup}
);

export type SignInFlow = ReturnType<typeof useSignInFlow>;

export function useSignInFlow(server: ServerProfile) {
  const signIn = useSignIn(server);
  const [step, setStep] = useState<SignInStep | null>(null);
  const [lastUser, setLastUser] =
    useState<Pick<SignInInput, 'username' | 'isUsernameRemembered'>>();

  function submitInput(input: SignInInput) {
    const {username, isUsernameRemembered} = input;
    setLastUser({username, isUsernameRemembered});
    signIn.mutate(input, {
      onError(error) {
        const nextStep = findNextStep(error, {...input, code: undefined});
        if (nextStep) {
          signIn.reset();
          setStep(nextStep);
        } else if (isPasswordRefused(error)) {
          setStep(null);
        }
      },
    });
  }

  function cancelStep() {
    signIn.reset();
    setStep(null);
  }

  const expireStep = useEffectEvent(cancelStep);
  useEffect(() => {
    if (step) {
      const timer = setTimeout(() => expireStep(), STEP_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [step]);

  return {step, lastUser, request: signIn, submitInput, cancelStep};
}

function findNextStep(error: Error, input: SignInInput): SignInStep | null {
  if (hasErrorCode(error, 'PASSWORD_CHANGE_REQUIRED')) {
    return {name: 'newPassword', input};
  }
  if (hasErrorCode(error, 'CODE_REQUIRED')) {
    return {name: 'code', input};
  }
  const setup =
    hasErrorCode(error, 'TWO_STEP_SETUP_REQUIRED') &&
    error.problem?.twoStepSetup;
  return setup ? {name: 'setup', input, setup} : null;
}

function isPasswordRefused(error: Error): boolean {
  return (
    isLockoutError(error) ||
    hasErrorCode(error, 'INVALID_CREDENTIALS', 'TEMPORARY_PASSWORD_EXPIRED')
  );
}
