export {CameraList} from './CameraList';
export {VideoPlayer} from './VideoPlayer';
