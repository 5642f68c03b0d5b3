import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TargetCommand} from '../../domain/commands';
import {getCommandStatusText, getFailureTone} from '../../i18n/commandText';
import {toneColors} from '../../theme';
import {ListRow, Spinner} from '../common';
import {StateHighlight, type TargetState} from './StateHighlight';

type Props = ComponentProps<typeof ListRow> & {
  command: TargetCommand | undefined;
  targetState?: TargetState;
};

/** The row of a door or floor. A pending or failed command replaces its subtitle. */
export function CommandRow({
  command,
  targetState,
  subtitle,
  trailing,
  ...rowProps
}: Props) {
  const {t} = useTranslation();
  return (
    <View>
      <ListRow
        {...rowProps}
        subtitle={getCommandStatusText(t, command) ?? subtitle}
        subtitleColor={
          command?.failure && toneColors[getFailureTone(command.failure)]
        }
        trailing={command?.status === 'pending' ? <Spinner /> : trailing}
      />
      {targetState && <StateHighlight {...targetState} />}
    </View>
  );
}
