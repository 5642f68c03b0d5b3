export {HomeHeader} from './HomeHeader';
export {TaskGrid} from './TaskGrid';
