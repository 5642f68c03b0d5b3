import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';

type Props<Value> = Pick<
  BottomSheetProps,
  'isVisible' | 'onClose' | 'onHidden' | 'title' | 'message'
> & {
  options: {value: Value; title: string; subtitle?: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** Picks one of a few options, and closes. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            title={option.title}
            subtitle={option.subtitle}
            toggle={{role: 'radio', isChecked: option.value === value}}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
