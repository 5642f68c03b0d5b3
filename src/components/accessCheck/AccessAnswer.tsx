import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AccessCheck} from '../../api/accessCheck';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing, type Tone} from '../../theme';
import {
  AppText,
  Banner,
  IconBadge,
  Panel,
  QueryPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../common';
import type {IconName} from '../icons';
import {explainAccess} from './explainAccess';

const ANSWER_HEIGHT = 196;

type Props = {
  check: AccessCheck | undefined;
  query: {error: unknown; refetch: () => unknown};
  /** False until the card and the door are chosen. */
  hasInput: boolean;
};

export function AccessAnswer({check, query, hasInput}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();

  if (!hasInput) {
    return (
      <AnswerPanel
        icon="searchCheck"
        tone="primary"
        {...t('accessCheck.prompt', {returnObjects: true})}
      />
    );
  }
  if (!check) {
    return (
      <View>
        <QueryPlaceholder
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock height={ANSWER_HEIGHT} />
            </Skeleton>
          }
        />
      </View>
    );
  }
  return (
    <>
      <AnswerPanel
        icon={check.isGranted ? 'checkCircle' : 'denied'}
        tone={check.isGranted ? 'secure' : 'critical'}
        title={t(
          check.isGranted ? 'accessCheck.granted' : 'accessCheck.denied',
        )}
        message={explainAccess(t, formatter, check)}
      />
      {!check.isSynced && (
        <Banner
          tone="warning"
          icon="clock"
          {...t('accessCheck.notSynced', {returnObjects: true})}
        />
      )}
    </>
  );
}

type PanelProps = {icon: IconName; tone: Tone; title: string; message: string};

function AnswerPanel({icon, tone, title, message}: PanelProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Panel style={styles.panel}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <View accessible style={styles.text}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        <AppText color={colors.foregroundSecondary} isCentered>
          {message}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: ANSWER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  text: {maxWidth: 420, gap: spacing.xs},
});
