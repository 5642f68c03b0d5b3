import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {DisabledEntry} from '../../api/accessLevels';
import {useDeleteDisabledEntry} from '../../queries/accessLevelMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {colors, spacing} from '../../theme';
import {
  AppText,
  ConfirmationSheet,
  ErrorBanner,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
  Section,
} from '../common';

type Props = {
  levelId: string;
  /** Undefined in a level that release 1.0 cached. */
  entries: DisabledEntry[] | undefined;
  canDelete: boolean;
};

/** The entries whose door, floor or schedule has left the site file. They are no part of the form. */
export function DisabledEntrySection({
  levelId,
  entries = [],
  canDelete,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const deletion = useDeleteDisabledEntry(levelId);
  const [selectedEntry, setSelectedEntry] = useState<DisabledEntry>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(entry: DisabledEntry) {
    Keyboard.dismiss();
    deletion.reset();
    setSelectedEntry(entry);
    setIsSheetOpen(true);
  }

  function deleteEntry({targetId, targetName: name}: DisabledEntry) {
    deletion.mutate(targetId, {
      onSuccess() {
        showToast(t('levels.disabled.removed', {name}));
        setIsSheetOpen(false);
      },
    });
  }

  return (
    <>
      {entries.length > 0 && (
        <Section title={t('levels.disabled.count', {count: entries.length})}>
          <View style={styles.content}>
            <RowGroup>
              {entries.map(entry => (
                <ListRow
                  key={entry.targetId}
                  title={entry.targetName}
                  subtitle={entry.scheduleName}
                  note={t(
                    `levels.disabled.causes.${entry.isTargetMissing ? entry.targetType : 'schedule'}`,
                  )}
                  leading={
                    <IconBadge
                      icon={entry.targetType === 'door' ? 'door' : 'elevator'}
                      tone="warning"
                    />
                  }
                  action={
                    canDelete && (
                      <IconButton
                        icon="trash"
                        label={t('levels.disabled.remove', {
                          name: entry.targetName,
                        })}
                        isDisabled={!isOnline}
                        onPress={() => openSheet(entry)}
                      />
                    )
                  }
                />
              ))}
            </RowGroup>
            <AppText variant="caption" color={colors.foregroundSecondary}>
              {t('levels.disabled.explanation')}
            </AppText>
          </View>
        </Section>
      )}
      {/* Outside the section, which disappears with its last entry while the sheet is still open. */}
      {selectedEntry && (
        <ConfirmationSheet
          isVisible={isSheetOpen}
          icon="trash"
          title={t('levels.disabled.removeTitle', {
            name: selectedEntry.targetName,
          })}
          message={t('levels.disabled.removeMessage')}
          confirmLabel={t('levels.entry.remove')}
          isDestructive
          isConfirmDisabled={!isOnline}
          isBusy={deletion.isPending}
          onConfirm={() => deleteEntry(selectedEntry)}
          onClose={() => !deletion.isPending && setIsSheetOpen(false)}
        >
          {deletion.error && <ErrorBanner error={deletion.error} />}
        </ConfirmationSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.sm}});
