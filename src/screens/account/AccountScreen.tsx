import {useTranslation} from 'react-i18next';
import {SessionList, SignInSettings} from '../../components/account';
import {
  IconBadge,
  ListRow,
  QueryPlaceholder,
  RowGroup,
} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {describeSites} from '../../i18n/operatorText';
import {useAccount} from '../../queries/account';
import {useSites} from '../../queries/sites';
import {useSession} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';

export function AccountScreen() {
  const {t} = useTranslation();
  const session = useSession();
  const sites = useSites().data;
  const account = useAccount();

  return (
    <DetailScreen title={t('account.title')}>
      <ScrollContent onRefresh={account.refetch}>
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="user" />}
            title={session.displayName}
            subtitle={joinDetails(
              session.username,
              sites && describeSites(t, session, sites),
            )}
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
