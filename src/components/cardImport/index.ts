export {ImportFooter} from './ImportFooter';
export {ImportStep} from './ImportStep';
