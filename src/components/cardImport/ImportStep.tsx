import type {CardImportFlow} from '../../queries/cardImports';
import {ScrollContent} from '../layout';
import {ColumnMapping} from './ColumnMapping';
import {FilePlaceholder} from './FilePlaceholder';
import {ImportGuide} from './ImportGuide';
import {ImportPreview} from './ImportPreview';

export function ImportStep({flow}: {flow: CardImportFlow}) {
  const {draft, inspection, preview} = flow;
  const source = inspection.variables;

  if (draft) {
    return preview.isIdle ? (
      <ColumnMapping draft={draft} flow={flow} />
    ) : (
      <ImportPreview draft={draft} flow={flow} />
    );
  }
  return source ? (
    <FilePlaceholder
      name={source.file.name}
      flow={flow}
      error={inspection.error}
      onRetry={() => flow.inspectFile(source)}
    />
  ) : (
    <ScrollContent>
      <ImportGuide />
    </ScrollContent>
  );
}
