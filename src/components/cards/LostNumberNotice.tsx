import {useState} from 'react';
import {useLostNumber} from '../../queries/revocations';
import {useIsPermitted} from '../../session/sessionScope';
import {FixedContent} from '../layout';
import {CardFoundSheet, type FoundCard} from './CardFoundSheet';
import {LostNumberBanner} from './LostNumberBanner';

/** Names the holder who lost the number that is searched for, even a deleted one. */
export function LostNumberNotice({search}: {search: string | undefined}) {
  const lostNumber = useLostNumber(search);
  const canEdit = useIsPermitted('cards.edit');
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
