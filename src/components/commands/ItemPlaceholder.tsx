import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryPlaceholder} from '../common';

type Props = {query: UseQueryResult; skeleton?: ReactNode};

/** Stands in for a door or cab that is loading, failed to load, does not exist or may not be viewed. */
export function ItemPlaceholder({query, skeleton}: Props) {
  const {t} = useTranslation();
  if (query.isEnabled && query.data !== null) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon="denied"
      tone="neutral"
      {...t(query.isEnabled ? 'errors.notFound' : 'errors.notPermitted', {
        returnObjects: true,
      })}
    />
  );
}
