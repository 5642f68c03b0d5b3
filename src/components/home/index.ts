export {EmergencySheets, type EmergencySheetName} from './EmergencyActions';
export {HomeHeader} from './HomeHeader';
export {HomeSections} from './HomeSections';
export {useHasCardSections} from './useHasCardSections';
