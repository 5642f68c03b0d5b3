export {ServerList} from './ServerList';
