import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconBadge, ListRow, RowGroup} from '../common';
import type {LevelForm} from './useLevelForm';

type Props = {form: LevelForm; isReadOnly: boolean; isDisabled: boolean};

export function ResponderSwitch({form, isReadOnly, isDisabled}: Props) {
  const {t} = useTranslation();
  const {field} = useController({
    control: form.methods.control,
    name: 'isResponder',
  });

  if (isReadOnly && !field.value) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={t('levels.responder.title')}
        subtitle={t('levels.responder.message')}
        leading={<IconBadge icon="shield" />}
        {...(!isReadOnly && {
          toggle: {role: 'switch', isChecked: field.value},
          isDisabled,
          onPress: () => field.onChange(!field.value),
        })}
      />
    </RowGroup>
  );
}
