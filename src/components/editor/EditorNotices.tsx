import {useTranslation} from 'react-i18next';
import {Banner} from '../common';

type Props = {isDraftRestored: boolean; isDeleted?: boolean};

export function EditorNotices({isDraftRestored, isDeleted}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {isDraftRestored && (
        <Banner tone="primary" title={t('common.draftRestored')} />
      )}
      {isDeleted && (
        <Banner
          tone="critical"
          {...t('errors.notFound', {returnObjects: true})}
        />
      )}
    </>
  );
}
