import {useTranslation} from 'react-i18next';
import type {CardImportFlow} from '../../queries/cardImports';
import {Banner, QueryPlaceholder} from '../common';
import {ScrollContent} from '../layout';
import {FileRow} from './FileRow';
import {getFileErrorText} from './importText';

type Props = {
  name: string;
  flow: CardImportFlow;
  error: Error | null;
  onRetry: () => void;
};

/** Stands in while the server reads the file, and after it has refused it. */
export function FilePlaceholder({name, flow, error, onRetry}: Props) {
  const {t} = useTranslation();
  const errorText = getFileErrorText(t, error);
  return (
    <ScrollContent>
      <FileRow name={name} flow={flow} />
      {errorText ? (
        <Banner tone="critical" {...errorText} />
      ) : (
        <QueryPlaceholder query={{error, refetch: onRetry}} />
      )}
    </ScrollContent>
  );
}
