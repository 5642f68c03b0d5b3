export {SiteChip} from './SiteChip';
export {SiteSheet} from './SiteSheet';
