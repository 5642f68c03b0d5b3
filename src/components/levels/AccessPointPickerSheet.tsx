import {useTranslation} from 'react-i18next';
import {useAccessPoints} from '../../queries/accessPoints';
import {BottomSheet, QueryPlaceholder} from '../common';
import {FixedContent} from '../layout';
import {AccessPointList} from './AccessPointList';

type Props = {
  isVisible: boolean;
  selectedId: string | undefined;
  onPick: (pointId: string | undefined) => void;
  onClose: () => void;
};

/** A searchable choice of one door or floor. A pick closes the sheet. */
export function AccessPointPickerSheet({
  selectedId,
  onPick,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  const points = useAccessPoints();
  return (
    <BottomSheet {...sheetProps} title={t('accessCheck.chooseDoor')} hasOwnList>
      {points.data ? (
        <AccessPointList
          points={points.data}
          searchLabel={t('accessCheck.searchDoors')}
          role="radio"
          selectedIds={new Set(selectedId ? [selectedId] : [])}
          onToggle={([pickedId]) => {
            onPick(pickedId);
            sheetProps.onClose();
          }}
        />
      ) : (
        <FixedContent>
          <QueryPlaceholder query={points} />
        </FixedContent>
      )}
    </BottomSheet>
  );
}
