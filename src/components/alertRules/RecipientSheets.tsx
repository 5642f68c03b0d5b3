import {useTranslation} from 'react-i18next';
import {
  findRecipientError,
  listStepRecipients,
  MAX_STEP_RECIPIENT_COUNT,
  type StepRecipients,
} from '../../domain/alertRuleForm';
import {useAlertChannels} from '../../queries/alertRules';
import {toggleItem} from '../../utils/lists';
import {
  Banner,
  BottomSheet,
  Button,
  Chip,
  ChipGroup,
  Field,
  FieldNote,
  IconBadge,
  ListRow,
  RecipientField,
  RowGroup,
  Section,
} from '../common';
import {RemovedChips} from './RemovedChips';
import type {RuleSheetProps} from './useRuleForm';

const DELAYS_MINUTES = [1, 2, 5, 10, 15, 30, 60];

export function RecipientsSheet({form, ...sheetProps}: RuleSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      title={t('alertRules.recipients.title')}
      message={t('alertRules.recipients.hint')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <StepFields
        value={form.values.recipients}
        onChange={step => form.setField('recipients', step)}
      />
    </BottomSheet>
  );
}

export function EscalationSheet({form, ...sheetProps}: RuleSheetProps) {
  const {t} = useTranslation();
  const {delayMinutes, escalationRecipients} = form.values;
  // A script can store any other delay.
  const delays = [
    null,
    ...new Set(
      [...DELAYS_MINUTES, delayMinutes].filter(delay => delay !== null),
    ),
  ];
  return (
    <BottomSheet
      {...sheetProps}
      title={t('alertRules.escalation.title')}
      message={t('alertRules.escalation.hint')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <Field label={t('alertRules.escalation.delay')}>
        <ChipGroup>
          {delays.map(delay => (
            <Chip
              key={String(delay)}
              label={
                delay === null
                  ? t('alertRules.escalation.off')
                  : t('alertRules.escalation.minutes', {delayMinutes: delay})
              }
              isSelected={delay === delayMinutes}
              onPress={() => form.setField('delayMinutes', delay)}
            />
          ))}
        </ChipGroup>
      </Field>
      {delayMinutes !== null && (
        <StepFields
          value={escalationRecipients}
          onChange={step => form.setField('escalationRecipients', step)}
        />
      )}
    </BottomSheet>
  );
}

function StepFields({
  value,
  onChange,
}: {
  value: StepRecipients;
  onChange: (value: StepRecipients) => void;
}) {
  const {t} = useTranslation();
  const channels = useAlertChannels().data;
  const webhooks = channels?.webhooks ?? [];
  const {webhookIds} = value;
  const selectWebhooks = (ids: string[]) =>
    onChange({...value, webhookIds: ids});
  // The address that is being typed is no error yet.
  const completedStep = {...value, text: ''};
  const errorKey =
    listStepRecipients(completedStep).length > 0
      ? findRecipientError(completedStep)
      : undefined;

  return (
    <>
      {channels?.isMailConfigured === false && (
        <Banner
          tone="warning"
          title={t('alertRules.causes.mailNotConfigured')}
          message={t('alertRules.recipients.noMailServer')}
        />
      )}
      <RecipientField
        value={value}
        maxCount={MAX_STEP_RECIPIENT_COUNT - webhookIds.length}
        error={errorKey && t(errorKey)}
        onChange={input => onChange({...value, ...input})}
      />
      <RemovedChips
        ids={webhookIds}
        targets={webhooks}
        labelKey="alertRules.unavailableWebhook"
        onChange={selectWebhooks}
      />
      {webhooks.length === 0 ? (
        <FieldNote hint={t('alertRules.recipients.noWebhooks')} />
      ) : (
        <Section title={t('alertRules.recipients.webhooks')}>
          <RowGroup>
            {webhooks.map(({id, name}) => (
              <ListRow
                key={id}
                leading={<IconBadge icon="chat" />}
                title={name}
                toggle={{role: 'checkbox', isChecked: webhookIds.includes(id)}}
                onPress={() => selectWebhooks(toggleItem(webhookIds, id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
