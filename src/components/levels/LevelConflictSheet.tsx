import {useTranslation} from 'react-i18next';
import type {AccessLevel, LevelEntry} from '../../api/accessLevels';
import type {AccessPoint} from '../../api/accessPoints';
import {getAccessPointName} from '../../domain/accessPoint';
import {compareEntries} from '../../domain/levelForm';
import {formatNameList} from '../../i18n/nameList';
import {DetailRow, RowGroup} from '../common';
import {ConflictSheet} from '../editor';
import type {LevelForm} from './useLevelForm';

const CHANGE_TYPES = ['added', 'removed', 'rescheduled'] as const;
const MAX_LISTED_NAME_COUNT = 5;

type Props = {
  level: AccessLevel;
  points: AccessPoint[];
  form: LevelForm;
};

export function LevelConflictSheet({level, points, form}: Props) {
  const {t} = useTranslation();

  return (
    <ConflictSheet
      form={form}
      title={t('levels.conflict.title')}
      message={t('levels.conflict.message')}
    >
      <LevelChanges before={form.base.values} after={level} points={points} />
    </ConflictSheet>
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
  const pointsById = new Map(points.map(point => [point.id, point]));

  function formatNames(entries: LevelEntry[]): string {
    const names = entries.map(({targetId}) => {
      const point = pointsById.get(targetId);
      return point ? getAccessPointName(point) : targetId;
    });
    return formatNameList(t, names, MAX_LISTED_NAME_COUNT);
  }

  return (
    <RowGroup>
      {before.name !== after.name && (
        <DetailRow label={t('levels.conflict.renamed')} value={after.name} />
      )}
      {before.isResponder !== after.isResponder && (
        <DetailRow
          label={t('levels.responder.title')}
          value={t(after.isResponder ? 'audit.yes' : 'audit.no')}
        />
      )}
      {CHANGE_TYPES.filter(type => changes[type].length > 0).map(type => (
        <DetailRow
          key={type}
          label={t(`levels.conflict.${type}`)}
          value={formatNames(changes[type])}
        />
      ))}
    </RowGroup>
  );
}
