export {CardProfile} from './CardProfile';
export {DeleteCardButton} from './DeleteCardButton';
