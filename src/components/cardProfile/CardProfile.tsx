import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {useCardAccess} from '../../queries/cardProfiles';
import {useIsPermitted} from '../../session/sessionScope';
import {SyncNotice} from '../cards';
import {Banner, DetailRow, RowGroup, Section} from '../common';
import {LastSeenSection} from './LastSeenSection';
import {LevelSection} from './LevelSection';
import {ProfileActions} from './ProfileActions';
import {ProfileHeader} from './ProfileHeader';
import {useFormatLoanEnd} from './useFormatLoanEnd';

export function CardProfile({card}: {card: Card}) {
  const {t} = useTranslation();
  const formatLoanEnd = useFormatLoanEnd();
  const canEdit = useIsPermitted('cards.edit');
  const accessQuery = useCardAccess(card);
  const {loan, email, notes, suspensionReason} = card;

  return (
    <>
      <ProfileHeader card={card} />
      {canEdit && <ProfileActions card={card} />}
      {loan && (
        <Banner
          tone="open"
          icon="lend"
          title={t('cardProfile.loan.active', {
            number: loan.number,
            end: formatLoanEnd(loan.endsAt),
          })}
          message={t('cardProfile.loan.paused', {number: card.number})}
        />
      )}
      {card.state === 'suspended' && suspensionReason && (
        <Banner
          tone="warning"
          icon="pause"
          title={t('cardProfile.suspensionReason')}
          message={suspensionReason}
        />
      )}
      {card.syncStatus !== 'synced' && <SyncNotice card={card} />}
      <LevelSection card={card} accessQuery={accessQuery} />
      <LastSeenSection card={card} />
      <Section title={t('cardProfile.details')}>
        <RowGroup>
          {email && <DetailRow label={t('cards.fields.email')} value={email} />}
          <DetailRow
            label={t('cards.pin.label')}
            value={t(card.hasPin ? 'cards.pin.isSet' : 'cards.pin.isNotSet')}
          />
          {notes && <DetailRow label={t('cards.fields.notes')} value={notes} />}
        </RowGroup>
      </Section>
    </>
  );
}
