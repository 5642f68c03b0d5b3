import type {Installation} from '../installation/definition.js';
import type {EquipmentEvent} from './equipmentEvent.js';

/** Covers the clock drift between the controllers of one cab. */
export const SAME_SWIPE_WINDOW_MS = 5000;

export type FloorRecord = Pick<
  EquipmentEvent,
  'time' | 'sourceId' | 'denialReason'
> & {cardNumber: string};

/** The denials that one swipe in a cab caused, at most one for each floor. */
export type DeniedSwipe<Denial> = {
  /** Every floor of the cab. */
  floorIds: string[];
  denials: [Denial, ...Denial[]];
};

/** Maps each floor's id to the ids of every floor of its cab. */
export function mapCabFloorIds({elevatorCabs}: Installation) {
  return new Map(
    elevatorCabs.flatMap(({floors}) => {
      const floorIds = floors.map(floor => floor.id);
      return floorIds.map(floorId => [floorId, floorIds]);
    }),
  );
}

const trimLeadingZeros = (cardNumber: string) => cardNumber.replace(/^0+/, '');

/** A floor logs one record for each swipe, so a second record of a floor belongs to another swipe. */
export function isPartOfSwipe(
  {floorIds, denials}: DeniedSwipe<FloorRecord>,
  record: FloorRecord,
): boolean {
  const [firstDenial] = denials;
  return (
    Math.abs(record.time.getTime() - firstDenial.time.getTime()) <=
      SAME_SWIPE_WINDOW_MS &&
    floorIds.includes(record.sourceId) &&
    trimLeadingZeros(record.cardNumber) ===
      trimLeadingZeros(firstDenial.cardNumber) &&
    !denials.some(denial => denial.sourceId === record.sourceId)
  );
}

export function groupDenialsBySwipe<Denial extends FloorRecord>(
  denials: Denial[],
  getCabFloorIds: (floorId: string) => string[],
): DeniedSwipe<Denial>[] {
  const swipes: DeniedSwipe<Denial>[] = [];
  for (const denial of denials) {
    const swipe = swipes.find(candidate => isPartOfSwipe(candidate, denial));
    if (swipe) {
      swipe.denials.push(denial);
    } else {
      swipes.push({
        floorIds: getCabFloorIds(denial.sourceId),
        denials: [denial],
      });
    }
  }
  return swipes;
}

/** Prefers a floor that the card has, because its `denialReason` explains the refusal. */
export function selectDenial<Denial extends FloorRecord>({
  denials,
}: DeniedSwipe<Denial>): Denial {
  return (
    denials.find(
      ({denialReason}) =>
        denialReason !== 'noAccessLevel' && denialReason !== 'unknownCard',
    ) ?? denials[0]
  );
}
