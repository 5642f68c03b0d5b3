import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Banner} from '../common';

/** Explains the `fault` of a door or floor. */
export function FaultBanner({fault}: {fault: Schemas['AccessPointFault']}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      {...t(`commands.faults.${fault}`, {returnObjects: true})}
    />
  );
}
