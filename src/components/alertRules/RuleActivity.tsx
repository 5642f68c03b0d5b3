import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAlertMessages, useSendTestAlert} from '../../queries/alertRules';
import {useIsOnline} from '../../session/connectionHooks';
import {
  Button,
  EmptyPanel,
  ErrorBanner,
  FieldNote,
  RowGroup,
  Section,
  SkeletonRows,
  TextButton,
} from '../common';
import {MessageRow} from './MessageRow';
import {MessageSheet} from './MessageSheet';

const MAX_MESSAGE_COUNT = 3;

type Props = {ruleId: string; hasUnsavedChanges: boolean};

/** The test button, and the latest messages of a saved rule. */
export function RuleActivity({ruleId, hasUnsavedChanges}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const testAlert = useSendTestAlert(ruleId);
  const messages = useAlertMessages(ruleId).data;
  const [openMessageId, setOpenMessageId] = useState<string>();
  // The response of the test stands in until the log has its message.
  const openMessage = [...(messages ?? []), testAlert.data].find(
    message => message && message.id === openMessageId,
  );
  return (
    <>
      <Button
        label={t('alertRules.test.send')}
        variant="secondary"
        icon="send"
        isDisabled={!isOnline || hasUnsavedChanges}
        isBusy={testAlert.isPending}
        onPress={() =>
          testAlert.mutate(undefined, {
            onSuccess: ({id}) => setOpenMessageId(id),
          })
        }
      />
      {hasUnsavedChanges && <FieldNote hint={t('alertRules.test.saveFirst')} />}
      {testAlert.error && <ErrorBanner error={testAlert.error} />}
      <LatestMessages ruleId={ruleId} onOpen={setOpenMessageId} />
      <MessageSheet
        message={openMessage}
        onClose={() => setOpenMessageId(undefined)}
      />
    </>
  );
}

function LatestMessages({
  ruleId,
  onOpen,
}: {
  ruleId: string;
  onOpen: (messageId: string) => void;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: messages, error, refetch} = useAlertMessages(ruleId);
  return (
    <Section
      title={t('alertRules.log.latest')}
      action={
        messages &&
        messages.length > MAX_MESSAGE_COUNT && (
          <TextButton
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('AlertLog', {ruleId})}
          />
        )
      }
    >
      {!messages &&
        (error ? (
          <ErrorBanner error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={1} />
        ))}
      {messages?.length === 0 && (
        <EmptyPanel message={t('alertRules.log.empty')} />
      )}
      {messages && messages.length > 0 && (
        <RowGroup>
          {messages.slice(0, MAX_MESSAGE_COUNT).map(message => (
            <MessageRow key={message.id} message={message} onPress={onOpen} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
