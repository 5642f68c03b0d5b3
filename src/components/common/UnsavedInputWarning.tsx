import {useTranslation} from 'react-i18next';
import {useHasUnsavedInput} from '../../hooks/useDraft';
import {Banner} from './Banner';

/** Goes above each button that signs the operator out. It renders while any editor has unsaved input. */
export function UnsavedInputWarning() {
  const {t} = useTranslation();
  return (
    useHasUnsavedInput() && (
      <Banner
        tone="warning"
        {...t('security.unsavedInput', {returnObjects: true})}
      />
    )
  );
}
