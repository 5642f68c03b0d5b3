import {sizes} from '../../theme';
import {Skeleton, SkeletonBlock} from '../common';

export function LevelEditorSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="20%" height={12} />
      <SkeletonBlock height={sizes.control} />
      <SkeletonBlock width="25%" height={12} />
      <SkeletonBlock height={240} />
      <SkeletonBlock width="25%" height={12} />
      <SkeletonBlock height={160} />
    </Skeleton>
  );
}
