import {useState} from 'react';
import {useCard} from '../../queries/cards';
import {useLostNumber} from '../../queries/revocations';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {FixedContent} from '../layout';
import {CardFoundSheet, type FoundCard} from './CardFoundSheet';
import {LostNumberBanner} from './LostNumberBanner';
import {useCardSiteAccess} from './useCardSiteAccess';

/** Names the holder who lost the number that is searched for, even a deleted one. */
export function LostNumberNotice({search}: {search: string | undefined}) {
  const lostNumber = useLostNumber(search);
  const needsLevels = useSession().siteIds && !lostNumber?.isCardDeleted;
  const card = useCard(needsLevels ? lostNumber?.cardId : undefined).data;
  const siteAccess = useCardSiteAccess(card);
  const canEdit = useIsPermitted('cards.edit') && siteAccess === 'every';
  const [foundCard, setFoundCard] = useState<FoundCard>();

  return (
    <>
      {lostNumber && (
        <FixedContent>
          <LostNumberBanner
            {...lostNumber}
            onReportFound={canEdit ? () => setFoundCard(lostNumber) : undefined}
          />
        </FixedContent>
      )}
      <CardFoundSheet
        foundCard={foundCard}
        onClose={() => setFoundCard(undefined)}
      />
    </>
  );
}
