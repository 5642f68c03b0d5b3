export {HomeHeader} from './HomeHeader';
export {HomeSections} from './HomeSections';
export {useHasCardSections} from './useHasCardSections';
