import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardSelection} from '../../components/cardSelection';
import {EmptyState} from '../../components/common';
import type {CardFilter} from '../../domain/card';
import {AreaStack} from '../../navigation/AreaStack';
import type {AreaParamList} from '../../navigation/routes';
import {CardListScreen} from './CardListScreen';

export function CardsArea() {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<CardFilter>({});
  const selectionState = useCardSelection(filter);
  const requestedFilter =
    useRoute<RouteProp<AreaParamList, 'Cards'>>().params?.filter;
  useEffect(() => {
    if (requestedFilter) {
      setFilter(requestedFilter);
    }
  }, [requestedFilter]);

  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="card"
          tone="neutral"
          {...t('cards.noSelection', {returnObjects: true})}
        />
      }
    >
      <CardListScreen
        filter={filter}
        onFilterChange={setFilter}
        selectionState={selectionState}
      />
    </AreaStack>
  );
}
