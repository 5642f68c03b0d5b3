import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {Card} from '../../api/cards';
import {findNumberErrorKey} from '../../domain/cardForm';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, ConfirmationSheet, ErrorBanner} from '../common';

export type CardSheetProps = {
  isVisible: boolean;
  /** The version that the profile showed when the sheet opened. */
  baseCard: Card;
  onClose: () => void;
};

type Props = ComponentProps<typeof ConfirmationSheet> & {
  write: {error: Error | null; isPending: boolean; reset: () => void};
};

/** Confirms one write of a card, and shows its failure. A refused number belongs beside its field. */
export function CardWriteSheet({
  write,
  onClose,
  onHidden,
  children,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isEarlierWrite = hasErrorCode(write.error, 'IDEMPOTENCY_KEY_REUSED');
  const isOutdated =
    isEarlierWrite ||
    hasErrorCode(write.error, 'REVISION_CONFLICT', 'CARD_NOT_LENDABLE');

  return (
    <ConfirmationSheet
      {...sheetProps}
      isConfirmDisabled={!isOnline || isOutdated}
      isBusy={write.isPending}
      onClose={() => !write.isPending && onClose()}
      onHidden={() => {
        write.reset();
        onHidden?.();
      }}
    >
      {children}
      {isOutdated && (
        <Banner
          tone="warning"
          title={t(
            isEarlierWrite
              ? 'errors.earlierWrite.title'
              : 'cards.conflict.title',
          )}
          message={t('cardProfile.outdated')}
        />
      )}
      {write.error && !isOutdated && !findNumberErrorKey(write.error) && (
        <ErrorBanner error={write.error} />
      )}
    </ConfirmationSheet>
  );
}
