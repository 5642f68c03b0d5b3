export {SignInForm} from './SignInForm';
export {SignInStepForm} from './SignInStepForm';
export {useSignInFlow} from './useSignInFlow';
