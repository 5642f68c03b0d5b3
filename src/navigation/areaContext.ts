import type {Route} from '@react-navigation/native';
import {createRequiredContext} from '../utils/requiredContext';
import type {DetailParamList} from './routes';

export type DetailRoute = {
  [Name in keyof DetailParamList]: {name: Name; params: DetailParamList[Name]};
}[keyof DetailParamList];

export type AreaState = {
  /** False for an area that a phone opens from Home. */
  isTopLevel: boolean;
  /** The detail that is open beside the list. Always undefined where the detail covers the list. */
  selectedRoute: (DetailRoute & Pick<Route<string>, 'key'>) | undefined;
  /** Opens a detail from the area's list, in place of any that is open. Its identity is stable. */
  openDetail: (route: DetailRoute) => void;
};

export const [AreaContext, useArea] =
  createRequiredContext<AreaState>('AreaContext');
