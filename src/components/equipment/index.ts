export {EquipmentDetail} from './EquipmentDetail';
export {EquipmentList} from './EquipmentList';
export {getItemName} from './presentation';
export {describeEquipmentCounts, describeVideoFault} from './summaries';
