export {SessionList} from './SessionList';
export {SignInSettings} from './SignInSettings';
export {TwoStepSettings} from './TwoStepSettings';
