export {SiteChip, SiteChipRow} from './SiteChip';
export {SiteSheet} from './SiteSheet';
