import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {SiteEvent, SourceType} from '../../api/events';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import type {IconName} from '../icons';

const ICON_BY_SOURCE_TYPE: Record<SourceType, IconName> = {
  door: 'door',
  card: 'card',
  panel: 'panel',
  floor: 'elevator',
  partition: 'shield',
  site: 'building',
};

/** The source, card and operator of an event. Each opens its screen where the operator may view it. */
export function EventLinks({event}: {event: SiteEvent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sourceType, sourceId, cardNumber, operatorName} = event;

  return (
    <Section title={t('events.detail.details')}>
      <RowGroup>
        <LinkRow
          icon={ICON_BY_SOURCE_TYPE[sourceType]}
          title={event.message}
          subtitle={t(`events.detail.sourceTypes.${sourceType}`)}
        />
        {cardNumber !== null && (
          <LinkRow
            icon="card"
            title={event.cardholderName ?? t('events.detail.unknownCard')}
            subtitle={t('events.cardNumber', {cardNumber})}
          />
        )}
        {operatorName !== null && (
          <LinkRow
            icon="user"
            title={operatorName}
            subtitle={t('events.detail.operator')}
          />
        )}
        <LinkRow
          icon="history"
          title={t('events.detail.sourceHistory')}
          subtitle={event.message}
          onPress={() =>
            navigation.navigate('EventHistory', {
              title: event.message,
              sourceId,
            })
          }
        />
      </RowGroup>
    </Section>
  );
}

function LinkRow({
  icon,
  onPress,
  ...textProps
}: {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress?: () => void;
}) {
  return (
    <ListRow
      {...textProps}
      leading={<IconBadge icon={icon} tone={onPress ? 'primary' : 'neutral'} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
