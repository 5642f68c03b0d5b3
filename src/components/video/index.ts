export {CameraActivity} from './CameraActivity';
export {CameraList} from './CameraList';
export {ClipEvent} from './ClipEvent';
export {DoorCamera} from './DoorCamera';
export {VideoPlayer} from './VideoPlayer';
export {useCameraFaultText} from './useCameraFaultText';
