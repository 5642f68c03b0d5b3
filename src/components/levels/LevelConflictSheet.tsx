import {useTranslation} from 'react-i18next';
import type {AccessLevel, LevelEntry} from '../../api/accessLevels';
import type {AccessPoint} from '../../api/accessPoints';
import {getAccessPointName} from '../../domain/accessPoint';
import {compareEntries} from '../../domain/levelForm';
import {BottomSheet, Button, FactRow, RowGroup} from '../common';
import type {LevelForm} from './useLevelForm';

const CHANGE_TYPES = ['added', 'removed', 'rescheduled'] as const;
const MAX_LISTED_NAME_COUNT = 5;

type Props = {
  isVisible: boolean;
  level: AccessLevel;
  points: AccessPoint[];
  form: LevelForm;
  onClose: () => void;
};

/** Shows what someone else saved since the operator's edits started. */
export function LevelConflictSheet({
  isVisible,
  level,
  points,
  form,
  onClose,
}: Props) {
  const {t} = useTranslation();

  function resolveConflict(adoptLevel: (level: AccessLevel) => void) {
    adoptLevel(level);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      icon="warning"
      tone="warning"
      title={t('levels.conflict.title')}
      message={t('levels.conflict.message')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('cards.conflict.merge')}
            onPress={() => resolveConflict(form.mergeWith)}
          />
          <Button
            label={t('cards.conflict.discard')}
            variant="destructiveSecondary"
            onPress={() => resolveConflict(form.restartFrom)}
          />
        </>
      }
    >
      <LevelChanges before={form.base.values} after={level} points={points} />
    </BottomSheet>
  );
}

type LevelChangesProps = {
  before: LevelForm['base']['values'];
  after: AccessLevel;
  points: AccessPoint[];
};

function LevelChanges({before, after, points}: LevelChangesProps) {
  const {t} = useTranslation();
  const changes = compareEntries(before.entries, after.entries);

  function formatNames(entries: LevelEntry[]): string {
    const names = entries
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(({targetId}) => {
        const point = points.find(({id}) => id === targetId);
        return point ? getAccessPointName(point) : targetId;
      })
      .join(', ');
    const otherCount = entries.length - MAX_LISTED_NAME_COUNT;
    return otherCount > 0
      ? t('levels.conflict.namesAndMore', {names, otherCount})
      : names;
  }

  return (
    <RowGroup>
      {before.name !== after.name && (
        <FactRow label={t('levels.conflict.renamed')} value={after.name} />
      )}
      {CHANGE_TYPES.filter(type => changes[type].length > 0).map(type => (
        <FactRow
          key={type}
          label={t(`levels.conflict.${type}`)}
          value={formatNames(changes[type])}
        />
      ))}
    </RowGroup>
  );
}
