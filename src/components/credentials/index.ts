export {CodeField} from './CodeField';
export {CodeForm} from './CodeForm';
export {CredentialErrorBanner, useCredentialFieldError} from './errors';
export {NewPasswordFields, PasswordField} from './PasswordFields';
export {SecretText} from './SecretText';
export {TwoStepSetupForm} from './TwoStepSetupForm';
