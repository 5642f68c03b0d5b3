import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {Chip, ListRow, OptionSheet, RowGroup, Section} from '../common';

type Row<Value> = {
  title: string;
  subtitle?: string;
  value: Value | null;
  onChange: (value: Value) => void;
};

type Props<Value> = {
  title: string;
  rows: Row<Value>[];
  options: {value: Value; title: string; subtitle?: string}[];
  /** Drawn quietly. */
  neutralValue?: Value;
};

/** Rows that each take one of `options`, and share one sheet. */
export function ChoiceRows<Value extends string>({
  title,
  rows,
  options,
  neutralValue,
}: Props<Value>) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  // The index outlasts the closing, so that the sheet keeps its title while it slides out.
  const [sheet, setSheet] = useState({rowIndex: 0, isVisible: false});
  const sheetRow = rows.at(sheet.rowIndex);

  function renderRow(row: Row<Value>, rowIndex: number) {
    const label =
      options.find(({value}) => value === row.value)?.title ??
      t('cardImport.mapping.choose');
    const chosenTone = row.value === neutralValue ? 'neutral' : 'primary';
    const openSheet = () => setSheet({rowIndex, isVisible: true});
    // In a narrow row, a chip would truncate its label.
    return isNarrow ? (
      <ListRow
        key={rowIndex}
        title={`${row.title} → ${label}`}
        subtitle={row.subtitle}
        hasChevron
        onPress={openSheet}
      />
    ) : (
      <ListRow
        key={rowIndex}
        title={row.title}
        subtitle={row.subtitle}
        action={
          <Chip
            label={label}
            accessibilityLabel={`${row.title}, ${label}`}
            tone={row.value === null ? 'warning' : chosenTone}
            trailingIcon="chevronDown"
            onPress={openSheet}
          />
        }
      />
    );
  }

  return (
    <Section title={title}>
      <RowGroup>{rows.map(renderRow)}</RowGroup>
      <OptionSheet
        isVisible={sheet.isVisible}
        title={sheetRow?.title ?? title}
        message={sheetRow?.subtitle}
        options={options}
        value={sheetRow?.value ?? undefined}
        onChange={value => sheetRow?.onChange(value)}
        onClose={() => setSheet({...sheet, isVisible: false})}
      />
    </Section>
  );
}
