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
  | {isDeleted: false; area: LinkedArea; route: DetailRoute}
  | {isDeleted: true; area: Exclude<LinkedArea, 'events'>};

/** Returns undefined when the entry's target has no screen, the operator may not view it, or its list has not loaded. */
export function useAuditTarget({
  area,
  action,
  targetId,
}: AuditEntry): AuditTarget | undefined {
  const session = useSession();
  const canView =
    isLinkedArea(area) && isPermitted(session, PERMISSION_BY_LINKED_AREA[area]);
  const card = useCard(
    canView && area === 'cards' ? (targetId ?? undefined) : undefined,
  );
  const levels = useAccessLevels().data;
  const doors = useDoors().data;
  const cabs = useElevatorCabs().data;

  if (!canView || targetId === null) {
    return undefined;
  }
  const isTarget = ({id}: {id: string}) => id === targetId;
  switch (area) {
    case 'cards':
      return createTarget(
        area,
        action !== 'deleteCard' &&
          !hasErrorCode(card.error, 'NOT_FOUND') && {
            name: 'CardEditor',
            params: {cardId: targetId},
          },
      );
    case 'levels':
      return (
        levels &&
        createTarget(
          area,
          levels.some(isTarget) && {
            name: 'LevelEditor',
            params: {levelId: targetId},
          },
        )
      );
    case 'doors':
      return (
        doors &&
        createTarget(
          area,
          doors.some(isTarget) && {
            name: 'DoorDetail',
            params: {doorId: targetId},
          },
        )
      );
    case 'elevators': {
      const cab = cabs?.find(({floors}) => floors.some(isTarget));
      return (
        cabs &&
        createTarget(
          area,
          cab !== undefined && {name: 'CabDetail', params: {cabId: cab.id}},
        )
      );
    }
    case 'events':
      return {
        isDeleted: false,
        area,
        route: {name: 'EventDetail', params: {eventId: targetId}},
      };
  }
}

function isLinkedArea(area: AuditEntry['area']): area is LinkedArea {
  return area in PERMISSION_BY_LINKED_AREA;
}

/** `route` is false for a target that no longer exists. */
function createTarget(
  area: Exclude<LinkedArea, 'events'>,
  route: DetailRoute | false,
): AuditTarget {
  return route ? {isDeleted: false, area, route} : {isDeleted: true, area};
}
