export {EquipmentDetail} from './EquipmentDetail';
export {EquipmentList} from './EquipmentList';
export {EquipmentManageRow} from './EquipmentManageRow';
export {getItemName} from './presentation';
export {describeVideoFault} from './summaries';
