import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccessCheck} from '../../api/accessCheck';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {useIsPermitted} from '../../session/sessionScope';
import {ListRow, RowGroup, Section, StatusPill} from '../common';

export function GrantList({grants}: Pick<AccessCheck, 'grants'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatSchedule = useFormatSchedule();
  const canViewLevels = useIsPermitted('levels.view');

  if (grants.length === 0) {
    return null;
  }
  return (
    <Section title={t('accessCheck.grants')}>
      <RowGroup>
        {grants.map(({accessLevelId, accessLevelName, schedule, isActive}) => (
          <ListRow
            key={accessLevelId}
            title={accessLevelName}
            subtitle={formatSchedule(schedule)}
            trailing={
              <StatusPill
                label={t(
                  isActive ? 'accessCheck.inHours' : 'accessCheck.outsideHours',
                )}
                tone={isActive ? 'secure' : 'neutral'}
              />
            }
            hasChevron={canViewLevels}
            onPress={
              canViewLevels
                ? () =>
                    navigation.navigate('LevelEditor', {levelId: accessLevelId})
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
