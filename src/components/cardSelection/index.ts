export {BatchControls} from './BatchControls';
export {useCardSelection, type CardSelectionState} from './useCardSelection';
