import {useTranslation} from 'react-i18next';
import type {AlarmMute} from '../../api/alarms';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {getErrorText} from '../../i18n/errorText';
import {useFormatter} from '../../i18n/useFormatter';
import {useActiveMutes, useUnmuteAlarms} from '../../queries/alarmMutes';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  AppText,
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../common';
import {formatAlarmTime} from './alarmText';

/** The active mutes of every source, or of `sourceId`. Renders nothing without one. */
export function MutedAlarms({sourceId}: {sourceId?: string}) {
  const {t} = useTranslation();
  const mutes = useActiveMutes(sourceId);
  if (!useIsPermitted('events.view') || mutes.length === 0) {
    return null;
  }
  return (
    <Section title={t('alarms.muted')}>
      <RowGroup>
        {mutes.map(mute => (
          <MuteRow
            key={mute.id}
            mute={mute}
            isSourceOmitted={sourceId !== undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

type RowProps = {mute: AlarmMute; isSourceOmitted: boolean};

function MuteRow({mute, isSourceOmitted}: RowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const canUnmute = useIsPermitted('events.acknowledge');
  const showToast = useToastStore(state => state.showToast);
  const write = useUnmuteAlarms(mute.id, {
    onEnded: () => showToast(t('alarms.unmute.success')),
    onError: error => showToast(getErrorText(t, error).title, 'critical'),
  });
  const typeName = t(`events.types.${mute.type}`);
  const scopeText = joinDetails(
    !isSourceOmitted && typeName,
    t('alarms.until', {time: formatAlarmTime(formatter, mute.endsAt)}),
  );

  return (
    <ListRow
      title={isSourceOmitted ? typeName : mute.sourceName}
      subtitle={scopeText}
      details={
        <AppText variant="caption" color={colors.foregroundTertiary}>
          {joinDetails(mute.reason, mute.operatorName)}
        </AppText>
      }
      leading={!isNarrow && <IconBadge icon="bellOff" tone="neutral" />}
      action={
        canUnmute && (
          <Button
            label={t('alarms.unmute.action')}
            accessibilityLabel={t('alarms.unmute.label', {
              title: joinDetails(mute.sourceName, typeName),
            })}
            variant="secondary"
            isCompact
            isBusy={write.isPending}
            isDisabled={!isOnline}
            onPress={() => write.mutate()}
          />
        )
      }
    />
  );
}
