import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {EmptyCardDetail} from '../../components/cards';
import type {CardFilter} from '../../domain/card';
import {AreaStack} from '../../navigation/AreaStack';
import type {AreaParamList} from '../../navigation/routes';
import {CardListScreen} from './CardListScreen';

export function CardsArea() {
  const [filter, setFilter] = useState<CardFilter>({});
  const requestedFilter =
    useRoute<RouteProp<AreaParamList, 'Cards'>>().params?.filter;
  useEffect(() => {
    if (requestedFilter) {
      setFilter(requestedFilter);
    }
  }, [requestedFilter]);

  return (
    <AreaStack emptyDetail={<EmptyCardDetail />}>
      <CardListScreen filter={filter} onFilterChange={setFilter} />
    </AreaStack>
  );
}
