import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {joinDetails} from '../../utils/text';
import {DetailRow, RowGroup, Section} from '../common';
import {describeClock} from './presentation';

type Props = {controller: Schemas['ControllerDetails']};

export function ControllerSection({controller}: Props) {
  const {t} = useTranslation();
  const {storedCardCount, clockDriftSeconds, failures} = controller;
  const unknownText = t('equipment.states.unknown');
  const formatCount = (count: number) => t('equipment.number', {count});
  const isMemoryFull = failures.some(({reason}) => reason === 'cardMemoryFull');
  return (
    <Section title={t('equipment.details.title')}>
      <RowGroup>
        <DetailRow
          label={t('equipment.details.pending')}
          value={joinDetails(
            formatCount(controller.pendingChangeCount),
            controller.isReloadingCards && t('equipment.reloading'),
          )}
        />
        <DetailRow
          label={t('equipment.details.failed')}
          value={
            failures
              .map(({reason, cardCount}) =>
                joinDetails(
                  formatCount(cardCount),
                  t(`equipment.failures.${reason}`),
                ),
              )
              .join('\n') || formatCount(0)
          }
        />
        <DetailRow
          label={t('equipment.details.memory')}
          value={joinDetails(
            storedCardCount === null
              ? unknownText
              : t('equipment.cardCount', {count: storedCardCount}),
            isMemoryFull && t('equipment.details.full'),
          )}
        />
        <DetailRow
          label={t('equipment.details.clock')}
          value={
            clockDriftSeconds === null
              ? unknownText
              : describeClock(t, clockDriftSeconds)
          }
        />
      </RowGroup>
    </Section>
  );
}
