import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  convertToBatchSelection,
  type CardSelection,
} from '../../domain/cardSelection';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {ButtonRow} from '../common';
import {BatchSheet, type BatchType} from './BatchSheet';

type Props = {selection: CardSelection; isEmpty: boolean; onDone: () => void};

export function BatchControls({selection, isEmpty, onDone}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const canAssign = useIsPermitted('levels.assign');
  const [type, setType] = useState<BatchType>();
  const createAction = (actionType: BatchType) => ({
    label: t(`cardSelection.changes.${actionType}.action`),
    onPress: () => setType(actionType),
  });

  return (
    <>
      <ButtonRow
        isDisabled={!isOnline || isEmpty}
        actions={[
          createAction('setExpiry'),
          canAssign && createAction('changeLevels'),
          createAction('suspend'),
          createAction('activate'),
        ]}
      />
      {type && (
        <BatchSheet
          type={type}
          selection={convertToBatchSelection(selection)}
          onHidden={isApplied => (isApplied ? onDone() : setType(undefined))}
        />
      )}
    </>
  );
}
