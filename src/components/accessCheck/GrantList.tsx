import {useTranslation} from 'react-i18next';
import type {AccessCheck} from '../../api/accessCheck';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useIsPermitted} from '../../session/sessionScope';
import {ListRow, RowGroup, Section, StatusPill} from '../common';

type Props = {
  title: string;
  grants: AccessCheck['grants'];
  /** Shows whether each grant's schedule covers the checked time. */
  hasStatus?: boolean;
};

export function GrantList({title, grants, hasStatus}: Props) {
  const {t} = useTranslation();
  const openDetail = useOpenLinkedDetail();
  const formatSchedule = useFormatSchedule();
  const canViewLevels = useIsPermitted('levels.view');

  if (grants.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {grants.map(
          ({
            accessLevelId,
            accessLevelName,
            schedule,
            isActive,
            denialReason,
          }) => (
            <ListRow
              key={accessLevelId}
              title={accessLevelName}
              subtitle={formatSchedule(schedule)}
              trailing={
                hasStatus && (
                  <StatusPill
                    label={t(
                      isActive
                        ? 'accessCheck.inHours'
                        : denialReason === 'closedDay' ||
                            denialReason === 'lockdown'
                          ? `accessCheck.inactive.${denialReason}`
                          : 'accessCheck.outsideHours',
                    )}
                    tone={isActive ? 'secure' : 'neutral'}
                  />
                )
              }
              hasChevron={canViewLevels}
              onPress={
                canViewLevels
                  ? () =>
                      openDetail({
                        name: 'LevelEditor',
                        params: {levelId: accessLevelId},
                      })
                  : undefined
              }
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
