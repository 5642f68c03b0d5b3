export {FloorPlanCanvas} from './FloorPlanCanvas';
export {FloorPlanChips} from './FloorPlanChips';
export {FloorPlanPanel} from './FloorPlanPanel';
export {FloorPlanView, useMaxPlanHeight} from './FloorPlanView';
export {LiveFloorPlan} from './LiveFloorPlan';
export {PinMarker, PinPosition} from './PinMarker';
export {ShowOnPlanRow} from './ShowOnPlanRow';
export {useOpenPin} from './useOpenPin';
export {useViewport, type Viewport} from './useViewport';
