import {useTranslation} from 'react-i18next';
import {isRoundTheClock} from '../../generated/weeklySchedule';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {
  BottomSheet,
  Button,
  FieldNote,
  ListRow,
  RowGroup,
  SegmentedControl,
} from '../common';
import {describeClosedDays} from './ruleText';
import type {RuleSheetProps} from './useRuleForm';
import {useRuleTargets} from './useRuleTargets';

const MODES = ['always', 'inside', 'outside'] as const;

export function ScheduleSheet({form, ...sheetProps}: RuleSheetProps) {
  const {t} = useTranslation();
  const formatSchedule = useFormatSchedule();
  const targets = useRuleTargets();
  const {values, setField} = form;
  const {schedule} = values;
  // Outside a round-the-clock schedule, a rule would never apply.
  const schedules = targets.schedules.filter(
    option => !isRoundTheClock(option),
  );

  function selectMode(mode: (typeof MODES)[number]) {
    const scheduleId = schedule?.scheduleId ?? schedules[0]?.id;
    setField(
      'schedule',
      mode === 'always' || !scheduleId ? null : {scheduleId, mode},
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('alertRules.schedule.title')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <SegmentedControl
        label={t('alertRules.schedule.title')}
        options={MODES.map(value => ({
          value,
          label: t(`alertRules.schedule.modes.${value}`),
        }))}
        value={schedule?.mode ?? 'always'}
        isDisabled={!schedule && schedules.length === 0}
        onChange={selectMode}
      />
      {schedule && (
        <RowGroup>
          {schedules.map(option => (
            <ListRow
              key={option.id}
              title={option.name}
              subtitle={formatSchedule(option)}
              toggle={{
                role: 'radio',
                isChecked: option.id === schedule.scheduleId,
              }}
              onPress={() =>
                setField('schedule', {
                  scheduleId: option.id,
                  mode: schedule.mode,
                })
              }
            />
          ))}
        </RowGroup>
      )}
      <FieldNote
        hint={
          schedules.length === 0
            ? t('alertRules.schedule.none')
            : describeClosedDays(t, values, targets)
        }
      />
    </BottomSheet>
  );
}
