import {AssignmentEditor} from '../../components/levels';
import type {DetailScreenProps} from '../../navigation/routes';

export function LevelCardsScreen({route}: DetailScreenProps<'LevelCards'>) {
  return <AssignmentEditor {...route.params} />;
}
