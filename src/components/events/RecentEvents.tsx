import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsPermitted} from '../../session/sessionScope';
import {Section, TextButton} from '../common';
import {ShortEventList} from './ShortEventList';
import {useOpenEventsArea} from './useOpenEventsArea';

const EVENT_COUNT = 5;

type Props = {
  /** Titles the screen that "See all" opens. Without it, "See all" opens the Events area. */
  title?: string;
  sourceId?: string;
  cardId?: string;
};

/** A live section with the newest events of a source, a card or the installation. Absent without the permission. */
export function RecentEvents({title, sourceId, cardId}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEventsArea = useOpenEventsArea();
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
            title === undefined
              ? openEventsArea({})
              : navigation.navigate('EventHistory', {title, sourceId, cardId})
          }
        />
      }
    >
      <ShortEventList filter={{sourceId, cardId}} eventCount={EVENT_COUNT} />
    </Section>
  );
}
