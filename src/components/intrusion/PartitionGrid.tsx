import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {createGroupDraft, type CommandDraft} from '../../domain/commands';
import {selectByState} from '../../domain/equipment';
import {sortPartitions, type Partition} from './partitions';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {sizes, spacing} from '../../theme';
import {CommandSheet, ControlNotice} from '../commands';
import {
  EmptyState,
  Panel,
  Section,
  Skeleton,
  SkeletonBlock,
  TextButton,
} from '../common';
import {PartitionCard} from './PartitionCard';

const MIN_TWO_COLUMN_WIDTH = 740;
const SKELETON_CARD_COUNT = 4;

export function PartitionGrid({partitions}: {partitions: Partition[]}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<CommandDraft | null>(null);
  const canControl = useIsPermitted('intrusion.control');
  const isOnline = useIsOnline();
  const disarmedPartitions = selectByState(partitions, ['disarmed']);

  function chooseArmAll() {
    setDraft(
      createGroupDraft({
        targetType: 'partition',
        action: 'arm',
        targets: disarmedPartitions,
        targetName: t('intrusion.partitionCount', {
          count: disarmedPartitions.length,
        }),
      }),
    );
  }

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
      <Section
        title={t('intrusion.armedCount', {
          count: selectByState(partitions, ['armed']).length,
          totalCount: partitions.length,
        })}
        action={
          canControl &&
          disarmedPartitions.length > 1 && (
            <TextButton
              icon="shieldCheck"
              label={t('intrusion.armAll')}
              isDisabled={!isOnline}
              onPress={chooseArmAll}
            />
          )
        }
      >
        <View style={styles.grid}>
          {sortPartitions(partitions).map(partition => (
            <GridCell key={partition.id}>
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
            </GridCell>
          ))}
        </View>
      </Section>
      <CommandSheet draft={draft} onClose={() => setDraft(null)} />
    </>
  );
}

export function PartitionSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={18} />
      <View style={styles.grid}>
        {Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
          <GridCell key={index}>
            <Panel>
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock width="35%" height={12} />
              <SkeletonBlock height={sizes.touchTarget} />
            </Panel>
          </GridCell>
        ))}
      </View>
    </Skeleton>
  );
}

function GridCell({children}: PropsWithChildren) {
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={[styles.cell, hasTwoColumns && styles.halfCell]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {width: '100%', padding: spacing.md / 2},
  halfCell: {width: '50%'},
});
