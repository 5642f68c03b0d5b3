import {useTranslation} from 'react-i18next';
import type {CardFilter} from '../../domain/card';
import {EmptyState, NoResultsState} from '../common';

type Props = {filter: CardFilter; onChange: (filter: CardFilter) => void};

export function NoMatchingCards({filter, onChange}: Props) {
  const {t} = useTranslation();
  if (filter.search) {
    return <NoResultsState onClear={() => onChange({...filter, search: ''})} />;
  }
  const hasAllPhotos =
    filter.isWithoutPhoto && Object.values(filter).filter(Boolean).length === 1;
  return (
    <EmptyState
      icon={hasAllPhotos ? 'checkCircle' : 'card'}
      tone={hasAllPhotos ? 'secure' : 'neutral'}
      title={t(`cards.noMatches.${hasAllPhotos ? 'withoutPhoto' : 'filtered'}`)}
      action={{
        label: t('cards.noMatches.showAll'),
        variant: 'secondary',
        onPress: () => onChange({}),
      }}
    />
  );
}
