import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../common';

type Props = {title: string; onReview: () => void};

/** Replaces an editor's save button while another operator's change blocks the save. */
export function ConflictFooter({title, onReview}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        title={title}
        message={t('common.conflict.hint')}
      />
      <Button label={t('common.conflict.review')} onPress={onReview} />
    </>
  );
}
