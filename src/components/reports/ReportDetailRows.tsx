import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReportJob} from '../../api/reports';
import {useAccessPoints} from '../../queries/accessPoints';
import {colors, spacing} from '../../theme';
import {AppText, DetailRow} from '../common';
import {describeEventTypes} from './presentation';

/** A list rather than a component, because a RowGroup frames each of its children. */
export function listScopeRows(t: TFunction, scope: ReportJob['scope']) {
  const eventTypeText = describeEventTypes(t, scope?.eventTypes);
  return [
    scope?.door && <AccessPointDetail key="door" {...scope.door} />,
    scope?.cardholder && (
      <DetailRow
        key="cardholder"
        label={t('reports.scope.cardholder')}
        value={scope.cardholder.name}
      />
    ),
    eventTypeText && (
      <DetailRow
        key="eventTypes"
        label={t('audit.fields.eventTypes')}
        value={eventTypeText}
      />
    ),
  ];
}

/** The addresses are below the label, because beside it they break in mid-word. */
export function RecipientRow({
  recipients,
  refusedRecipients,
}: Pick<ReportJob, 'recipients' | 'refusedRecipients'>) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.recipients}>
      <AppText color={colors.foregroundSecondary}>
        {t('reports.recipients.label')}
      </AppText>
      {recipients.map(address =>
        refusedRecipients.includes(address) ? (
          <AppText key={address} color={colors.statusCritical}>
            {t('reports.job.refusedAddress', {address})}
          </AppText>
        ) : (
          <AppText key={address}>{address}</AppText>
        ),
      )}
    </View>
  );
}

/** `scope.door` can be a floor, and the job does not carry its type. */
function AccessPointDetail({id, name}: {id: string; name: string}) {
  const {t} = useTranslation();
  const type =
    useAccessPoints().data?.find(point => point.id === id)?.type ?? 'door';
  return <DetailRow label={t(`reports.scope.${type}`)} value={name} />;
}

const styles = StyleSheet.create({
  recipients: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
});
