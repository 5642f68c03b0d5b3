import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CommandDraft} from '../../domain/commands';
import {sortPartitions, type Partition} from '../../domain/partitions';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {CommandSheet, ControlNotice} from '../commands';
import {EmptyState, Skeleton, SkeletonBlock} from '../common';
import {PartitionCard} from './PartitionCard';

const MIN_TWO_COLUMN_WIDTH = 740;

export function PartitionGrid({partitions}: {partitions: Partition[]}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<CommandDraft | null>(null);
  const canControl = useIsPermitted('intrusion.control');
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;

  if (partitions.length === 0) {
    return (
      <EmptyState
        icon="shield"
        tone="neutral"
        {...t('intrusion.empty', {returnObjects: true})}
      />
    );
  }
  return (
    <>
      {!canControl && <ControlNotice reason="viewOnly" />}
      <View style={styles.grid}>
        {sortPartitions(partitions).map(partition => (
          <View
            key={partition.id}
            style={[styles.cell, hasTwoColumns && styles.halfCell]}
          >
            <PartitionCard
              partition={partition}
              onChoose={action =>
                setDraft({
                  targetType: 'partition',
                  targetIds: [partition.id],
                  targetName: partition.name,
                  action,
                })
              }
            />
          </View>
        ))}
      </View>
      <CommandSheet draft={draft} onClose={() => setDraft(null)} />
    </>
  );
}

export function PartitionSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={126} />
      <SkeletonBlock height={126} />
      <SkeletonBlock height={126} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {width: '100%', padding: spacing.md / 2},
  halfCell: {width: '50%'},
});
