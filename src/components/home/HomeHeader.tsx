import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow, useIsWideLayout} from '../../hooks/useLayout';
import {useSelectedSite} from '../../queries/sites';
import {useServerName, useSession} from '../../session/sessionScope';
import {useServersStore} from '../../stores';
import {colors, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import {Icon, Logo} from '../icons';
import {ConnectionPill, HeaderRow} from '../layout';
import {SiteSheet} from '../sites';
import {EmergencyActions, type EmergencyProps} from './EmergencyActions';
import type {TaskName} from './taskSummaries';
import {usePermittedTasks} from './usePermittedTasks';

/** The tasks that the selected site narrows. */
const SITE_TASK_NAMES: TaskName[] = [
  'Doors',
  'Elevators',
  'Events',
  'Video',
  'Intrusion',
];

/** The title is the site selector, or the server's name for an operator with one site or nothing to narrow. */
export function HomeHeader({onOpenSheet}: EmergencyProps) {
  const {t} = useTranslation();
  const {displayName} = useSession();
  const serverName = useServerName();
  const hasSeveralServers = useServersStore(({servers}) => servers.length > 1);
  const {site, sites} = useSelectedSite();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowWindow();
  const hasSiteTask = usePermittedTasks().some(({name}) =>
    SITE_TASK_NAMES.includes(name),
  );
  const hasSelector = sites.length > 1 && (hasSiteTask || site !== undefined);
  const title = hasSelector
    ? (site?.name ?? t('home.siteSelector.allSites'))
    : serverName;
  const caption = joinDetails(
    hasSelector && hasSeveralServers && serverName,
    t('home.signedInAs', {name: displayName}),
  );

  const text = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role={hasSelector ? undefined : 'heading'}
          variant={isWide ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {hasSelector && (
          <Icon
            name="chevronDown"
            size={18}
            color={colors.foregroundSecondary}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color={colors.foregroundTertiary}
        maxFontSizeMultiplier={1.4}
      >
        {caption}
      </AppText>
    </>
  );

  return (
    <HeaderRow>
      {!isWide && !isNarrow && <Logo size={38} />}
      {hasSelector ? (
        <Touchable
          aria-label={joinDetails(
            `${t('home.siteSelector.title')}, ${title}`,
            caption,
          )}
          onPress={() => setIsSheetVisible(true)}
          style={styles.text}
        >
          {text}
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      <ConnectionPill />
      <EmergencyActions placement="header" onOpenSheet={onOpenSheet} />
      <SiteSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  title: {flexShrink: 1},
});
