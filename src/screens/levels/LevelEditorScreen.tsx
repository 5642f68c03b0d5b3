import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {QueryPlaceholder} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {LevelEditor, LevelEditorSkeleton} from '../../components/levels';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessLevel, useAccessLevels} from '../../queries/accessLevels';
import {useAccessPoints, useSchedules} from '../../queries/accessPoints';

export function LevelEditorScreen({
  route,
  navigation,
}: DetailScreenProps<'LevelEditor'>) {
  const {t} = useTranslation();
  const {levelId, sourceLevelId} = route.params;
  const summary = useAccessLevels().data?.find(({id}) => id === levelId);
  const level = useAccessLevel(levelId);
  const sourceLevel = useAccessLevel(sourceLevelId);
  const points = useAccessPoints();
  const schedules = useSchedules();

  if (
    !points.data ||
    !schedules.data ||
    (levelId !== undefined && !level.data) ||
    (sourceLevelId !== undefined && !sourceLevel.data)
  ) {
    const failedQueries = [level, sourceLevel, points, schedules].filter(
      ({error}) => error,
    );
    return (
      <DetailScreen
        title={summary?.name ?? t(levelId ? 'levels.level' : 'levels.newTitle')}
        isEditor
      >
        <ScrollContent>
          <QueryPlaceholder
            query={{
              error: failedQueries[0]?.error,
              refetch: () => failedQueries.forEach(query => query.refetch()),
            }}
            skeleton={<LevelEditorSkeleton />}
          />
        </ScrollContent>
      </DetailScreen>
    );
  }
  return (
    <LevelEditor
      level={level.data}
      sourceLevel={sourceLevel.data}
      points={points.data}
      schedules={schedules.data}
      isDeleted={hasErrorCode(level.error, 'NOT_FOUND')}
      onCreated={createdLevelId =>
        navigation.setParams({
          levelId: createdLevelId,
          sourceLevelId: undefined,
        })
      }
      onDuplicate={() =>
        navigation.replace('LevelEditor', {sourceLevelId: levelId})
      }
    />
  );
}
