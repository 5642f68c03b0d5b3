import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNameList} from '../../i18n/nameList';
import type {Tone} from '../../theme';
import {BottomSheet, GroupedList, IconBadge, ListRow} from '../common';
import type {IconName} from '../icons';

const MAX_NAME_COUNT = 3;

type Props = {title: string; names: string[]; icon: IconName; tone: Tone};

/** Shows the first `names`, and opens a sheet with all of them when there are more. */
export function NameListRow({title, names, icon, tone}: Props) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasMoreNames = names.length > MAX_NAME_COUNT;
  return (
    <>
      <ListRow
        title={title}
        subtitle={formatNameList(t, names, MAX_NAME_COUNT) || undefined}
        leading={<IconBadge icon={icon} tone={tone} />}
        hasChevron={hasMoreNames}
        onPress={hasMoreNames ? () => setIsSheetOpen(true) : undefined}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={title}
        hasOwnList
        onClose={() => setIsSheetOpen(false)}
      >
        <GroupedList
          sections={[
            {
              key: 'names',
              items: names.map((name, index) => ({id: String(index), name})),
            },
          ]}
          renderRow={({name}) => <ListRow title={name} />}
        />
      </BottomSheet>
    </>
  );
}
