import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAlertMessages} from '../../queries/alertRules';
import {loadNextPage} from '../../queries/paging';
import {
  EmptyState,
  ErrorBanner,
  GroupedList,
  QueryPlaceholder,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import {MessageRow} from './MessageRow';
import {MessageSheet} from './MessageSheet';

export function MessageLog({ruleId}: {ruleId: string}) {
  const {t} = useTranslation();
  const messages = useAlertMessages(ruleId);
  const [openMessageId, setOpenMessageId] = useState<string>();

  if (!messages.data) {
    return (
      <ScrollContent onRefresh={messages.refetch}>
        <QueryPlaceholder query={messages} />
      </ScrollContent>
    );
  }
  return (
    <>
      {messages.error && (
        <FixedContent>
          <ErrorBanner error={messages.error} onRetry={messages.refetch} />
        </FixedContent>
      )}
      <GroupedList
        sections={[{key: 'messages', items: messages.data}]}
        renderRow={message => (
          <MessageRow message={message} onPress={setOpenMessageId} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="send"
            tone="neutral"
            title={t('alertRules.log.empty')}
          />
        }
        isLoadingMore={messages.isFetchingNextPage}
        onEndReached={() => loadNextPage(messages)}
        onRefresh={messages.refetch}
      />
      <MessageSheet
        message={messages.data.find(({id}) => id === openMessageId)}
        onClose={() => setOpenMessageId(undefined)}
      />
    </>
  );
}
