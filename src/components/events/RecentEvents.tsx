import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsPermitted} from '../../session/sessionScope';
import {Section, TextButton} from '../common';
import {ShortEventList} from './ShortEventList';

const EVENT_COUNT = 5;

type Props = {
  /** Titles the screen that "See all" opens. */
  title: string;
  sourceId?: string;
  cardId?: string;
};

/** A live section with the newest events of a source or a card. Absent without the permission. */
export function RecentEvents({title, sourceId, cardId}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!useIsPermitted('events.view')) {
    return null;
  }
  return (
    <Section
      title={t('events.recent.title')}
      action={
        <TextButton
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('EventHistory', {title, sourceId, cardId})
          }
        />
      }
    >
      <ShortEventList filter={{sourceId, cardId}} eventCount={EVENT_COUNT} />
    </Section>
  );
}
