import {useTranslation} from 'react-i18next';
import {colors} from '../../theme';
import {AppText} from '../common';

/** Keeps its line while `count` loads, so that no button moves under a thumb. */
export function WorkingCardCount({count}: {count: number | undefined}) {
  const {t} = useTranslation();
  const text =
    count === 0
      ? t('lockdown.noWorkingCards')
      : t('lockdown.workingCards', {count});
  return (
    <AppText
      variant="secondary"
      color={count === 0 ? colors.statusWarning : colors.foregroundSecondary}
      isCentered
    >
      {count === undefined ? '\u00a0' : text}
    </AppText>
  );
}
