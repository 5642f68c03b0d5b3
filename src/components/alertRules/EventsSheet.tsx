import {useTranslation} from 'react-i18next';
import {getPriorityName} from '../../domain/event';
import {BottomSheet, Button, FieldNote, ListRow, RowGroup} from '../common';
import {EventTypeChips} from '../events/EventTypeChips';
import type {RuleSheetProps} from './useRuleForm';

const PRIORITIES = [3, 2, 1, 0];

export function EventsSheet({form, ...sheetProps}: RuleSheetProps) {
  const {t} = useTranslation();
  const {values, setField} = form;
  return (
    <BottomSheet
      {...sheetProps}
      title={t('alertRules.events.title')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <RowGroup>
        {PRIORITIES.map(priority => (
          <ListRow
            key={priority}
            title={t(`alertRules.priorities.${getPriorityName(priority)}`)}
            subtitle={t(
              `alertRules.priorityHints.${getPriorityName(priority)}`,
            )}
            toggle={{
              role: 'radio',
              isChecked:
                values.eventTypes.length === 0 &&
                values.minPriority === priority,
            }}
            onPress={() => {
              setField('minPriority', priority);
              setField('eventTypes', []);
            }}
          />
        ))}
      </RowGroup>
      <FieldNote hint={t('alertRules.events.typesHint')} />
      <EventTypeChips
        types={values.eventTypes}
        onChange={types => setField('eventTypes', types)}
      />
    </BottomSheet>
  );
}
