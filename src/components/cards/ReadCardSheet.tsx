import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getAccessPointName} from '../../domain/accessPoint';
import {useAccessPoints} from '../../queries/accessPoints';
import {useNextUnknownCard} from '../../queries/cardProfiles';
import {useSessionScope} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  Spinner,
} from '../common';
import {FixedContent} from '../layout';
import {AccessPointList} from '../levels/AccessPointList';

/** A controller's clock has whole seconds, and may run slightly behind the server's. */
const CLOCK_TOLERANCE_MS = 3000;

type Props = {
  isVisible: boolean;
  onRead: (number: string) => void;
  onClose: () => void;
};

/** Waits for the next unknown card at a reader, which stays chosen for the following cards. */
export function ReadCardSheet({isVisible, onRead, onClose}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const points = useAccessPoints({isEnabled: isVisible});
  const [doorId, setDoorId] = useState<string>();
  const door = points.data?.find(({id}) => id === doorId);

  function handleRead(number: string) {
    onRead(number);
    showToast(t('cardProfile.reader.done', {number}));
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cardProfile.reader.title')}
      message={t(
        door ? 'cardProfile.reader.message' : 'cardProfile.reader.choose',
      )}
      hasOwnList={!door}
      footer={
        door && (
          <Button
            label={t('cardProfile.reader.change')}
            variant="secondary"
            onPress={() => setDoorId(undefined)}
          />
        )
      }
      onClose={onClose}
    >
      {door && isVisible && (
        <ReaderStatus
          doorId={door.id}
          doorName={getAccessPointName(door)}
          onRead={handleRead}
        />
      )}
      {!door && points.data && (
        <AccessPointList
          points={points.data}
          searchLabel={t('accessCheck.searchDoors')}
          role="radio"
          selectedIds={new Set()}
          onToggle={([pickedId]) => setDoorId(pickedId)}
        />
      )}
      {!points.data && (
        <FixedContent>
          <QueryPlaceholder query={points} />
        </FixedContent>
      )}
    </BottomSheet>
  );
}

function ReaderStatus({
  doorId,
  doorName,
  onRead,
}: {doorId: string; doorName: string} & Pick<Props, 'onRead'>) {
  const {t} = useTranslation();
  const {getServerTime} = useSessionScope();
  const [since] = useState(() =>
    new Date(getServerTime() - CLOCK_TOLERANCE_MS).toISOString(),
  );
  const {data: number, error} = useNextUnknownCard({doorId, since});
  const handleRead = useEffectEvent(onRead);
  useEffect(() => {
    if (number !== undefined) {
      handleRead(number);
    }
  }, [number]);

  return error ? (
    <ErrorBanner error={error} />
  ) : (
    <RowGroup>
      <ListRow
        title={doorName}
        subtitle={t('cardProfile.reader.waiting')}
        leading={<Spinner />}
      />
    </RowGroup>
  );
}
