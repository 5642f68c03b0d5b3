export {EmergencyActions} from './HomeActions';
export {HomeHeader} from './HomeHeader';
export {HomeSections} from './HomeSections';
export {useHasCardSections} from './useHasCardSections';
