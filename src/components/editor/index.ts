export {ConflictFooter} from './ConflictFooter';
export {ConflictSheet} from './ConflictSheet';
export {EditorNotices} from './EditorNotices';
