import type {ComponentType} from 'react';
import {CardsArea} from '../screens/cards/CardsArea';
import {HomeArea} from '../screens/home/HomeArea';
import {SettingsArea} from '../screens/settings/SettingsArea';
import {VideoArea} from '../screens/video/VideoArea';
import type {AreaName} from './routes';

export const COMPONENT_BY_AREA_NAME: Partial<Record<AreaName, ComponentType>> =
  {
    Home: HomeArea,
    Cards: CardsArea,
    Video: VideoArea,
    Settings: SettingsArea,
  };
