export {ImportFooter} from './ImportFooter';
export {ImportGuide} from './ImportGuide';
export {ImportPreview} from './ImportPreview';
