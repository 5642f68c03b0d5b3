import {useTranslation} from 'react-i18next';
import type {TargetType} from '../../domain/commands';
import {getFailureTone} from '../../i18n/commandText';
import {useTargetFailures} from '../../queries/commands';
import {Banner, IconButton} from '../common';

type Props = {targetType: TargetType; targetIds: string[]};

/** One banner for each way in which the last commands on these targets failed. */
export function CommandFailures({targetType, targetIds}: Props) {
  const {t} = useTranslation();
  return useTargetFailures(targetType, targetIds).map(
    ({failure, dismissFailure}) => (
      <Banner
        key={failure}
        tone={getFailureTone(failure)}
        {...t(`commands.failures.${failure}`, {returnObjects: true})}
        action={
          <IconButton
            variant="plain"
            icon="close"
            label={t('commands.dismiss')}
            onPress={dismissFailure}
          />
        }
      />
    ),
  );
}
