import {colors} from '../../theme';
import {AppText} from '../common';

export function SignInHelp({text}: {text: string}) {
  return (
    <AppText variant="secondary" color={colors.foregroundSecondary} isCentered>
      {text}
    </AppText>
  );
}
