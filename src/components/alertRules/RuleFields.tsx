import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  findRecipientError,
  MAX_RULE_NAME_LENGTH,
  type StepRecipients,
} from '../../domain/alertRuleForm';
import {LANGUAGE_NAMES, LANGUAGES} from '../../domain/languages';
import {
  FormTextField,
  IconBadge,
  ListRow,
  OptionSheet,
  RowGroup,
  Section,
} from '../common';
import {getPriorityTone} from '../events/eventPresentation';
import {EventsSheet} from './EventsSheet';
import {LocationSheet} from './LocationSheet';
import {EscalationSheet, RecipientsSheet} from './RecipientSheets';
import {
  describeClosedDays,
  describeEscalation,
  describeEvents,
  describeLocation,
  describeRecipients,
  describeSchedule,
} from './ruleText';
import {ScheduleSheet} from './ScheduleSheet';
import type {RuleForm} from './useRuleForm';
import {useRuleTargets} from './useRuleTargets';

type SheetName =
  'events' | 'location' | 'schedule' | 'recipients' | 'escalation' | 'language';

export function RuleFields({
  form,
  isReadOnly,
}: {
  form: RuleForm;
  isReadOnly: boolean;
}) {
  const {t} = useTranslation();
  const targets = useRuleTargets();
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const {values} = form;
  const hasEscalation = values.delayMinutes !== null;

  const getRowProps = (name: SheetName) => ({
    hasChevron: !isReadOnly,
    onPress: isReadOnly
      ? undefined
      : () => {
          Keyboard.dismiss();
          setOpenSheetName(name);
        },
  });
  const getSheetProps = (name: SheetName) => ({
    isVisible: openSheetName === name,
    onClose: () => setOpenSheetName(undefined),
  });
  function getStepProps(step: StepRecipients) {
    const errorKey = form.isSubmitted ? findRecipientError(step) : undefined;
    return {
      subtitle:
        describeRecipients(t, step, targets) ||
        t('alertRules.recipients.choose'),
      note: errorKey && t(errorKey),
    };
  }

  return (
    <>
      <FormTextField
        control={form.methods.control}
        name="name"
        label={t('alertRules.name')}
        placeholder={t('alertRules.namePlaceholder')}
        maxLength={MAX_RULE_NAME_LENGTH}
        enterKeyHint="done"
        readOnly={isReadOnly}
      />
      <Section title={t('alertRules.when')}>
        <RowGroup>
          <ListRow
            {...getRowProps('events')}
            leading={
              <IconBadge
                icon="alarm"
                tone={
                  values.eventTypes.length > 0
                    ? 'primary'
                    : getPriorityTone(values.minPriority)
                }
              />
            }
            title={describeEvents(t, values)}
          />
          <ListRow
            {...getRowProps('location')}
            leading={
              <IconBadge
                icon={values.doorIds.length > 0 ? 'door' : 'building'}
                tone="neutral"
              />
            }
            title={describeLocation(t, values, targets)}
          />
          <ListRow
            {...getRowProps('schedule')}
            leading={<IconBadge icon="clock" tone="neutral" />}
            title={describeSchedule(t, values, targets)}
            subtitle={describeClosedDays(t, values, targets)}
          />
        </RowGroup>
      </Section>
      <Section title={t('alertRules.tell')}>
        <RowGroup>
          <ListRow
            {...getRowProps('recipients')}
            {...getStepProps(values.recipients)}
            leading={<IconBadge icon="mail" />}
            title={t('alertRules.recipients.title')}
          />
          <ListRow
            {...getRowProps('escalation')}
            {...(hasEscalation
              ? getStepProps(values.escalationRecipients)
              : {subtitle: t('alertRules.escalation.off')})}
            leading={
              <IconBadge
                icon="timer"
                tone={hasEscalation ? 'warning' : 'neutral'}
              />
            }
            title={describeEscalation(t, values)}
          />
          <ListRow
            {...getRowProps('language')}
            leading={<IconBadge icon="language" tone="neutral" />}
            title={t('alertRules.language')}
            subtitle={LANGUAGE_NAMES[values.language]}
          />
        </RowGroup>
      </Section>
      <EventsSheet form={form} {...getSheetProps('events')} />
      <LocationSheet form={form} {...getSheetProps('location')} />
      <ScheduleSheet form={form} {...getSheetProps('schedule')} />
      <RecipientsSheet form={form} {...getSheetProps('recipients')} />
      <EscalationSheet form={form} {...getSheetProps('escalation')} />
      <OptionSheet
        {...getSheetProps('language')}
        title={t('alertRules.language')}
        options={LANGUAGES.map(value => ({
          value,
          title: LANGUAGE_NAMES[value],
        }))}
        value={values.language}
        onChange={language => form.setField('language', language)}
      />
    </>
  );
}
