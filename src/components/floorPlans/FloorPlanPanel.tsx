import {useTranslation} from 'react-i18next';
import {findMostUrgentFloorPlan} from '../../domain/floorPlans';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useDoors} from '../../queries/equipment';
import {useSiteFloorPlans} from '../../queries/floorPlans';
import {Section, TextButton} from '../common';
import {LiveFloorPlan} from './LiveFloorPlan';
import {useOpenPin} from './useOpenPin';

const PLAN_HEIGHT = 270;

/** Home's plan: the one with the most urgent door of the selected site. Absent without a plan. */
export function FloorPlanPanel() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const openPin = useOpenPin();
  const floorPlan = findMostUrgentFloorPlan(
    useSiteFloorPlans(),
    useDoors().data ?? [],
  );

  return (
    floorPlan && (
      <Section
        title={t('floorPlans.floorPlan')}
        action={
          <TextButton
            label={t('floorPlans.showAll')}
            onPress={() => openArea('Doors', {floorPlanId: floorPlan.id})}
          />
        }
      >
        <LiveFloorPlan
          key={floorPlan.id}
          floorPlan={floorPlan}
          maxHeight={PLAN_HEIGHT}
          onPressPin={openPin}
        />
      </Section>
    )
  );
}
