export {ConnectionPill, OfflineBanner} from './ConnectionStatus';
export {FixedContent, ScrollContent} from './Content';
export {LaunchScreen} from './LaunchScreen';
export {NavigationRail} from './NavigationRail';
export {AreaScreen, DetailScreen, ScreenColumn} from './Screen';
export {ScreenHeader} from './ScreenHeader';
export {TabBar} from './TabBar';
export {ToastHost} from './ToastHost';
export {WelcomeLayout} from './WelcomeLayout';
