import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AccessLevel} from '../../api/accessLevels';
import {getCardholderName} from '../../domain/card';
import {useCardSearch} from '../../queries/cards';
import {useIsPermitted} from '../../session/sessionScope';
import {CardPhoto} from '../cards';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {useLevelPermission} from './useLevelPermission';

const PHOTO_COUNT = 3;
const PHOTO_SIZE = 32;

export function LevelCardsSection({level}: {level: AccessLevel}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canViewCards = useIsPermitted('cards.view');
  const canAssign = useLevelPermission('levels.assign', level);
  const title = t('cards.count', {count: level.cardCount});

  return (
    <Section title={t('cards.title')}>
      <RowGroup>
        {canViewCards ? (
          <ListRow
            title={title}
            subtitle={t(
              canAssign ? 'levels.assignment.open' : 'levels.assignment.view',
            )}
            leading={<CardholderPhotos levelId={level.id} />}
            hasChevron
            onPress={() =>
              navigation.navigate('LevelCards', {
                levelId: level.id,
                initialView: canAssign ? 'all' : 'assigned',
              })
            }
          />
        ) : (
          <ListRow title={title} leading={<IconBadge icon="users" />} />
        )}
      </RowGroup>
    </Section>
  );
}

function CardholderPhotos({levelId}: {levelId: string}) {
  const {cards} = useCardSearch({accessLevelId: levelId});
  if (!cards?.length) {
    return <IconBadge icon="users" />;
  }
  return (
    <View style={styles.photos}>
      {cards.slice(0, PHOTO_COUNT).map(card => (
        <CardPhoto
          key={card.id}
          cardId={card.id}
          photoId={card.photoId}
          name={getCardholderName(card)}
          size={PHOTO_SIZE}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({photos: {flexDirection: 'row', gap: 3}});
