import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {listLostNumbers} from '../../domain/card';
import {getDisplayState} from '../../generated/validityPeriod';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsOnline} from '../../session/connectionHooks';
import {CardFoundSheet, ReplaceCardSheet, useCardSiteAccess} from '../cards';
import {ButtonRow} from '../common';
import type {IconName} from '../icons';
import {EndLoanSheet, LendSheet} from './LoanSheets';
import {StateSheet} from './StateSheet';

type SheetName =
  'suspended' | 'active' | 'lost' | 'lend' | 'endLoan' | 'replace' | 'found';

export function ProfileActions({card}: {card: Card}) {
  const {t} = useTranslation();
  const {getLocalMinute} = useFormatter();
  const isOnline = useIsOnline();
  const siteAccess = useCardSiteAccess(card);
  const [sheetName, setSheetName] = useState<SheetName>();
  // A sheet acts on the version that the operator saw, so that a colleague's change is not overwritten.
  const [baseCard, setBaseCard] = useState(card);

  const createAction = (name: SheetName, icon: IconName) => ({
    label: t(`cardProfile.actions.${name}`),
    icon,
    onPress() {
      setBaseCard(card);
      setSheetName(name);
    },
  });
  const getSheetProps = (name: SheetName) => ({
    isVisible: sheetName === name,
    baseCard,
    onClose: () => setSheetName(undefined),
  });
  const canBlock = siteAccess !== 'none';
  const canGrant = siteAccess === 'every';
  const {state, loan} = card;
  const isActive = getDisplayState(card, getLocalMinute()) === 'active';

  return (
    <>
      <ButtonRow
        isDisabled={!isOnline}
        actions={[
          canBlock && state === 'active' && createAction('suspended', 'pause'),
          canGrant && state === 'suspended' && createAction('active', 'play'),
          canGrant && isActive && !loan && createAction('lend', 'lend'),
          canGrant && loan !== undefined && createAction('endLoan', 'lend'),
          canBlock && state !== 'lost' && createAction('lost', 'warning'),
          canGrant && state === 'lost' && createAction('replace', 'replace'),
          canGrant && state === 'lost' && createAction('found', 'card'),
        ]}
      />
      {(['suspended', 'active', 'lost'] as const).map(name => (
        <StateSheet key={name} state={name} {...getSheetProps(name)} />
      ))}
      <LendSheet {...getSheetProps('lend')} />
      <EndLoanSheet {...getSheetProps('endLoan')} />
      <ReplaceCardSheet {...getSheetProps('replace')} card={card} />
      <CardFoundSheet
        foundCard={
          sheetName === 'found' ? listLostNumbers(baseCard)[0] : undefined
        }
        onClose={() => setSheetName(undefined)}
      />
    </>
  );
}
