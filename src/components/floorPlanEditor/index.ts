export {FloorPlanEditor} from './FloorPlanEditor';
