import {useTranslation} from 'react-i18next';
import type {BiometricFailure} from '../../services/biometrics';
import {Banner} from '../common';

type Props = {
  failure: BiometricFailure | null | undefined;
  context: 'lock' | 'settings';
};

/** A cancellation is the operator's own choice, so it has no banner. */
export function BiometricFailureBanner({failure, context}: Props) {
  const {t} = useTranslation();
  if (!failure || failure === 'canceled') {
    return null;
  }
  const text = t(`security.biometricFailures.${failure}`, {
    returnObjects: true,
  });
  return <Banner tone="warning" title={text.title} message={text[context]} />;
}
