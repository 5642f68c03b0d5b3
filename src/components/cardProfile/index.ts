export {CardProfile} from './CardProfile';
