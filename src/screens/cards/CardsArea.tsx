import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import type {CardFilter} from '../../domain/card';
import {AreaStack} from '../../navigation/AreaStack';
import {CardListScreen} from './CardListScreen';

export function CardsArea() {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<CardFilter>({});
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
      <CardListScreen filter={filter} onFilterChange={setFilter} />
    </AreaStack>
  );
}
