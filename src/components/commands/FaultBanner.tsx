import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Banner} from '../common';

/** Explains why a door or floor cannot do all that it should. */
export function FaultBanner({fault}: {fault: Schemas['AccessPointFault']}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      {...t(`commands.faults.${fault}`, {returnObjects: true})}
    />
  );
}
