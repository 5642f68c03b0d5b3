import {useIsOnline} from '../../session/connectionHooks';
import {Button} from '../common';

type Props<Stored> = {
  form: {
    canSave: boolean;
    write: {isPending: boolean};
    saveForm: (onSaved: (savedRecord: Stored) => void) => unknown;
  };
  label: string;
  isDisabled?: boolean;
  onSaved: (savedRecord: Stored) => void;
};

export function SaveButton<Stored>({
  form,
  label,
  isDisabled,
  onSaved,
}: Props<Stored>) {
  const isOnline = useIsOnline();
  return (
    <Button
      label={label}
      isDisabled={isDisabled || !isOnline || !form.canSave}
      isBusy={form.write.isPending}
      onPress={() => form.saveForm(onSaved)}
    />
  );
}
