import {useTranslation} from 'react-i18next';
import {SessionList, SignInSettings} from '../../components/account';
import {
  IconBadge,
  ListRow,
  QueryPlaceholder,
  RowGroup,
} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {useAccount} from '../../queries/account';
import {useServerName, useSession} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';

export function AccountScreen() {
  const {t} = useTranslation();
  const {displayName, username} = useSession();
  const serverName = useServerName();
  const account = useAccount();

  return (
    <DetailScreen title={t('account.title')}>
      <ScrollContent onRefresh={account.refetch}>
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="user" />}
            title={displayName}
            subtitle={joinDetails(username, serverName)}
          />
        </RowGroup>
        {account.data ? (
          <>
            <SignInSettings account={account.data} />
            <SessionList sessions={account.data.sessions} />
          </>
        ) : (
          <QueryPlaceholder query={account} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
