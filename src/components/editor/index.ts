export {ConflictSheet} from './ConflictSheet';
export {DeleteButton} from './DeleteButton';
export {EditorFooter} from './EditorFooter';
export {EditorNotices} from './EditorNotices';
export {useDraftForm} from './useDraftForm';
export {useRevisionedForm, type FormModel} from './useRevisionedForm';
