export {PartitionGrid, PartitionSkeleton} from './PartitionGrid';
