import {useTranslation} from 'react-i18next';
import {
  AccessResult,
  CardChoice,
  AccessPointChoice,
  GrantList,
  TimeChoice,
} from '../../components/accessCheck';
import {RowGroup} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessCheck} from '../../queries/accessCheck';

/** The input is in `route.params`, so it is restored after an expired session. */
export function AccessCheckScreen({
  route,
  navigation,
}: DetailScreenProps<'AccessCheck'>) {
  const {t} = useTranslation();
  const {cardId, cardNumber, accessPointId, time} = route.params;
  const query = useAccessCheck(route.params);
  const currentCheck =
    query.isPlaceholderData || query.error ? undefined : query.data;

  return (
    <DetailScreen title={t('accessCheck.title')}>
      <ScrollContent>
        <AccessResult check={currentCheck} query={query} input={route.params} />
        <RowGroup>
          <CardChoice
            cardId={cardId}
            cardNumber={cardNumber ?? query.data?.cardNumber}
            cardholderName={query.data?.cardholderName}
            onChange={card =>
              navigation.setParams({cardId: card.id, cardNumber: undefined})
            }
          />
          <AccessPointChoice
            accessPointId={accessPointId}
            onChange={id => navigation.setParams({accessPointId: id})}
          />
        </RowGroup>
        <TimeChoice
          time={time}
          onChange={value => navigation.setParams({time: value})}
        />
        <GrantList
          title={t('accessCheck.grants')}
          grants={currentCheck?.grants ?? []}
          hasStatus
        />
        <GrantList
          title={t('accessCheck.otherGrants')}
          grants={currentCheck?.otherGrants ?? []}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
