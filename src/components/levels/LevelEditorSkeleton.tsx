import {sizes} from '../../theme';
import {Skeleton, SkeletonBlock, SkeletonRows} from '../common';

export function LevelEditorSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock width="20%" height={12} />
        <SkeletonBlock height={sizes.control} />
        <SkeletonBlock width="25%" height={12} />
      </Skeleton>
      <SkeletonRows rowCount={5} />
    </>
  );
}
