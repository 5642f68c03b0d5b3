import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {matchesCardFilter} from '../../domain/card';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useFormatter} from '../../i18n/useFormatter';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useAccessLevel} from '../../queries/accessLevels';
import {useCardSearch} from '../../queries/cards';
import {useIsOnline} from '../../session/connectionHooks';
import {CardList, CardRow} from '../cards';
import {
  Chip,
  ChipRow,
  DiscardGuard,
  EmptyState,
  GroupedList,
  NoResultsState,
  SearchField,
  TextButton,
} from '../common';
import {EditorNotices} from '../editor';
import {DetailScreen, FixedContent} from '../layout';
import {AssignmentFooter} from './AssignmentFooter';
import {useLevelPermission} from './useLevelPermission';
import {usePendingAssignments} from './usePendingAssignments';
import {useSetAllCards} from './useSetAllCards';

const VIEWS = ['all', 'assigned', 'changed'] as const;

type AssignmentView = (typeof VIEWS)[number];
type Props = {levelId: string; initialView: AssignmentView};

/** A checked card has the level after the save. Without levels.assign, lists the level's cards. */
export function AssignmentEditor({levelId, initialView}: Props) {
  const {t} = useTranslation();
  const openDetail = useOpenLinkedDetail();
  const now = useFormatter().getLocalMinute();
  const isOnline = useIsOnline();
  const level = useAccessLevel(levelId).data;
  const canAssign = useLevelPermission('levels.assign', level);
  const selection = usePendingAssignments(levelId);
  const {setAllCards, isLoadingAllCards} = useSetAllCards(selection.setCards);
  const {isClosing, closeEditor} = useEditorExit();
  const [view, setView] = useState(initialView);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const filter = {
    search: search.trim() || undefined,
    accessLevelId: view === 'assigned' ? levelId : undefined,
  };
  const cardSearch = useCardSearch(filter);

  const {changedCards, isChecked} = selection;
  const listedCards =
    view === 'changed'
      ? changedCards.filter(card => matchesCardFilter(card, {search}, now))
      : (cardSearch.cards ?? []);
  const areAllChecked = listedCards.every(isChecked);
  const isListCurrent = !cardSearch.isOutdated && search === searchText;
  const countByView = {
    all: undefined,
    assigned: level?.cardCount ?? 0,
    changed: changedCards.length,
  };
  const openCard = ({id}: Card) =>
    openDetail({name: 'CardProfile', params: {cardId: id}});
  const emptyState =
    search === '' ? (
      <EmptyState
        icon="card"
        tone="neutral"
        {...t(`levels.assignment.empty.${view}`, {returnObjects: true})}
      />
    ) : (
      <NoResultsState onClear={() => setSearchText('')} />
    );

  return (
    <DetailScreen
      title={
        level
          ? t(
              canAssign
                ? 'levels.assignment.title'
                : 'levels.assignment.viewTitle',
              {name: level.name},
            )
          : t('cards.title')
      }
      isEditor
      footer={
        canAssign &&
        level && (
          <AssignmentFooter
            level={level}
            pending={selection.pending}
            onSaved={closeEditor}
          />
        )
      }
    >
      <FixedContent>
        <EditorNotices isDraftRestored={selection.isRestored} />
        <SearchField
          label={t('cards.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {canAssign && (
          <ChipRow isLastChipSelected={view === 'changed'}>
            {VIEWS.map(name => (
              <Chip
                key={name}
                label={t(`levels.assignment.views.${name}`, {
                  cardCount: countByView[name],
                })}
                isSelected={name === view}
                onPress={() => setView(name)}
              />
            ))}
          </ChipRow>
        )}
      </FixedContent>
      {view === 'changed' ? (
        <GroupedList
          sections={[
            {
              key: 'added',
              title: t('levels.assignment.added'),
              items: listedCards.filter(isChecked),
            },
            {
              key: 'removed',
              title: t('levels.assignment.removed'),
              items: listedCards.filter(card => !isChecked(card)),
            },
          ]}
          renderRow={card => (
            <CardRow
              card={card}
              isChecked={isChecked(card)}
              onPress={selection.toggleCard}
            />
          )}
          ListEmptyComponent={emptyState}
        />
      ) : (
        <CardList
          cardSearch={cardSearch}
          filterKey={`${view} ${search}`}
          isChecked={canAssign ? isChecked : undefined}
          action={
            canAssign && (
              <TextButton
                label={t(
                  areAllChecked ? 'common.deselectAll' : 'common.selectAll',
                )}
                isDisabled={!isOnline || !isListCurrent || isLoadingAllCards}
                onPress={() => setAllCards(filter, !areAllChecked)}
              />
            )
          }
          noResults={emptyState}
          onPress={canAssign ? selection.toggleCard : openCard}
        />
      )}
      <DiscardGuard hasUnsavedChanges={changedCards.length > 0 && !isClosing} />
    </DetailScreen>
  );
}
