import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccountSession} from '../../api/account';
import {useFormatter} from '../../i18n/useFormatter';
import {useEndSessions} from '../../queries/account';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {joinDetails} from '../../utils/text';
import {
  Button,
  ConfirmationSheet,
  ErrorBanner,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  StatusPill,
  TextButton,
} from '../common';

export function SessionList({sessions}: {sessions: AccountSession[]}) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const ending = useEndSessions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  /** Undefined is all other sessions. */
  const [target, setTarget] = useState<AccountSession>();
  const extent = target ? 'one' : 'others';
  const getName = (session: AccountSession) =>
    session.deviceName ?? t('account.sessions.unknownDevice');

  function openSheet(session?: AccountSession) {
    ending.reset();
    setTarget(session);
    setIsSheetOpen(true);
  }

  function endSessions() {
    ending.mutate(target?.id, {
      onSuccess() {
        showToast(t(`account.sessions.${extent}.done`));
        setIsSheetOpen(false);
      },
    });
  }

  function renderSession(session: AccountSession) {
    const {id, isCurrent, signedInAt, lastSeenAt} = session;
    return (
      <ListRow
        key={id}
        leading={
          <IconBadge icon="phone" tone={isCurrent ? 'primary' : 'neutral'} />
        }
        title={getName(session)}
        subtitle={joinDetails(
          signedInAt &&
            t('account.sessions.since', {time: formatTimeAndDate(signedInAt)}),
          !isCurrent &&
            t('account.sessions.lastSeen', {
              time: formatTimeAndDate(lastSeenAt),
            }),
        )}
        trailing={
          isCurrent && (
            <StatusPill tone="secure" label={t('account.sessions.current')} />
          )
        }
        action={
          !isCurrent && (
            <Button
              variant="secondary"
              isCompact
              label={t('account.sessions.end')}
              accessibilityLabel={t('account.sessions.endOn', {
                name: getName(session),
              })}
              isDisabled={!isOnline}
              onPress={() => openSheet(session)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <Section
        title={t('account.sessions.title')}
        action={
          sessions.length > 2 && (
            <TextButton
              label={t('account.sessions.endOthers')}
              isDisabled={!isOnline}
              onPress={() => openSheet()}
            />
          )
        }
      >
        <RowGroup>{sessions.map(renderSession)}</RowGroup>
      </Section>
      <ConfirmationSheet
        isVisible={isSheetOpen}
        icon="exit"
        title={t(`account.sessions.${extent}.title`, {
          name: target && getName(target),
        })}
        message={t('account.sessions.consequence')}
        confirmLabel={t(`account.sessions.${extent}.confirm`)}
        isDestructive
        isConfirmDisabled={!isOnline}
        isBusy={ending.isPending}
        onConfirm={endSessions}
        onClose={() => !ending.isPending && setIsSheetOpen(false)}
      >
        {ending.error && <ErrorBanner error={ending.error} />}
      </ConfirmationSheet>
    </>
  );
}
