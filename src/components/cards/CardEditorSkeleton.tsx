import {sizes} from '../../theme';
import {Skeleton, SkeletonBlock} from '../common';

const BADGE_HEIGHT = 126;
const FIELD_COUNT = 5;

export function CardEditorSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={BADGE_HEIGHT} />
      {Array.from({length: FIELD_COUNT}, (_, index) => (
        <SkeletonBlock key={index} height={sizes.control} />
      ))}
    </Skeleton>
  );
}
