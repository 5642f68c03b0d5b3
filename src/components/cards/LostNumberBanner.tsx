import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, TextButton} from '../common';

type Props = {
  number: string;
  /** Undefined for an operator who may not view cards. */
  cardholderName: string | undefined;
  isCardDeleted?: boolean;
  onReportFound?: () => void;
};

export function LostNumberBanner({
  number,
  cardholderName,
  isCardDeleted,
  onReportFound,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      tone="warning"
      title={
        cardholderName
          ? t('cards.lost.byHolder', {number, name: cardholderName})
          : t('cards.lost.title', {number})
      }
      message={t(
        isCardDeleted ? 'cards.lost.holderDeleted' : 'cards.lost.blocked',
      )}
      action={
        onReportFound && (
          <TextButton
            label={t('cards.found.action')}
            isDisabled={!isOnline}
            onPress={onReportFound}
          />
        )
      }
    />
  );
}
