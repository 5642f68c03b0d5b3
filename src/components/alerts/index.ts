export {AlertHost} from './AlertHost';
export {NoticeProvider} from './NoticeProvider';
