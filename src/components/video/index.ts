export {CameraActivity} from './CameraActivity';
export {CameraList} from './CameraList';
export {ClipEvent} from './ClipEvent';
export {VideoPlayer} from './VideoPlayer';
