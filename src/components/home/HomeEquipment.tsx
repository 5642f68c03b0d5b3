import {useState} from 'react';
import type {CommandDraft} from '../../domain/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {CommandSheet} from '../commands';
import {DoorsPlaceholder} from './DoorsPlaceholder';
import {FavoriteDoors} from './FavoriteDoors';
import {
  AttentionDoors,
  OverriddenDoors,
  OverriddenFloors,
} from './FlaggedEquipment';

/** The doors and floors of Home. Their confirmation is here, because a command can remove the section that sent it. */
export function HomeEquipment() {
  const [draft, setDraft] = useState<CommandDraft | null>(null);
  const canViewDoors = useIsPermitted('doors.view');
  const canViewFloors = useIsPermitted('elevators.view');

  return (
    <>
      {canViewDoors && <DoorsPlaceholder />}
      {canViewDoors && <AttentionDoors />}
      {canViewDoors && <OverriddenDoors onChoose={setDraft} />}
      {canViewFloors && <OverriddenFloors onChoose={setDraft} />}
      {canViewDoors && <FavoriteDoors onChoose={setDraft} />}
      <CommandSheet draft={draft} onClose={() => setDraft(null)} />
    </>
  );
}
