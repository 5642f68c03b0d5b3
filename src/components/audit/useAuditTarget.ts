import {hasErrorCode} from '../../api/apiError';
import type {AuditEntry} from '../../api/audit';
import type {Permission} from '../../api/types';
import {isPermitted} from '../../domain/capabilities';
import type {DetailRoute} from '../../navigation/areaContext';
import {useAccessLevels} from '../../queries/accessLevels';
import {useCard} from '../../queries/cards';
import {useDoors, useElevatorCabs} from '../../queries/equipment';
import {useSession} from '../../session/sessionScope';

const PERMISSION_BY_LINKED_AREA = {
  cards: 'cards.view',
  levels: 'levels.view',
  doors: 'doors.view',
  elevators: 'elevators.view',
  events: 'events.view',
} as const satisfies Partial<Record<AuditEntry['area'], Permission>>;

type LinkedArea = keyof typeof PERMISSION_BY_LINKED_AREA;

type AuditTarget =
  | {area: LinkedArea; route: DetailRoute}
  | {area: Exclude<LinkedArea, 'events'>; route: null};

/** `route` is null for a deleted target. Returns undefined when the target has no screen, the operator may not view it, or its list has not loaded. */
export function useAuditTarget({
  area,
  targetId,
}: AuditEntry): AuditTarget | undefined {
  const session = useSession();
  const canView =
    targetId !== null &&
    isLinkedArea(area) &&
    isPermitted(session, PERMISSION_BY_LINKED_AREA[area]);
  const card = useCard(canView && area === 'cards' ? targetId : undefined);
  const levels = useAccessLevels().data;
  const doors = useDoors().data;
  const cabs = useElevatorCabs().data;

  if (!canView) {
    return undefined;
  }
  const isTarget = ({id}: {id: string}) => id === targetId;
  switch (area) {
    case 'cards':
      return hasErrorCode(card.error, 'NOT_FOUND')
        ? {area, route: null}
        : {area, route: {name: 'CardProfile', params: {cardId: targetId}}};
    case 'levels':
      return levels?.some(isTarget)
        ? {area, route: {name: 'LevelEditor', params: {levelId: targetId}}}
        : levels && {area, route: null};
    case 'doors':
      return doors?.some(isTarget)
        ? {area, route: {name: 'DoorDetail', params: {doorId: targetId}}}
        : doors && {area, route: null};
    case 'elevators': {
      const cab = cabs?.find(({floors}) => floors.some(isTarget));
      return cab
        ? {area, route: {name: 'CabDetail', params: {cabId: cab.id}}}
        : cabs && {area, route: null};
    }
    case 'events':
      return {area, route: {name: 'EventDetail', params: {eventId: targetId}}};
  }
}

function isLinkedArea(area: AuditEntry['area']): area is LinkedArea {
  return area in PERMISSION_BY_LINKED_AREA;
}
