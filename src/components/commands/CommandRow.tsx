import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {TargetCommand} from '../../domain/commands';
import {getCommandStatusText, getFailureTone} from '../../i18n/commandText';
import {toneColors} from '../../theme';
import {ListRow, Spinner} from '../common';

type Props = ComponentProps<typeof ListRow> & {
  command: TargetCommand | undefined;
};

/** The row of a door or floor. A pending or failed command replaces its subtitle. */
export function CommandRow({command, subtitle, trailing, ...rowProps}: Props) {
  const {t} = useTranslation();
  return (
    <ListRow
      {...rowProps}
      subtitle={getCommandStatusText(t, command) ?? subtitle}
      subtitleColor={
        command?.failure && toneColors[getFailureTone(command.failure)]
      }
      trailing={command?.status === 'pending' ? <Spinner /> : trailing}
    />
  );
}
