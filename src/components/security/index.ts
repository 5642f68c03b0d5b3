export {BiometricFailureBanner} from './BiometricFailureBanner';
export {IntegrityWarning} from './IntegrityWarning';
export {SessionGuard} from './SessionGuard';
