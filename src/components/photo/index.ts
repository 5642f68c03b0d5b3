export {CropView} from './CropView';
export {PhotoButtons} from './PhotoButtons';
export {PhotoFailureNotice} from './PhotoFailureNotice';
export {usePhotoCapture, type PhotoCapture} from './usePhotoCapture';
