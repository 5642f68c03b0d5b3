import {yupResolver} from '@hookform/resolvers/yup';
import {useTranslation} from 'react-i18next';
import {getCardholderName} from '../../domain/card';
import {findNumberErrorKey} from '../../domain/cardForm';
import {useFormatter} from '../../i18n/useFormatter';
import {useEndLoan, useLendSpare} from '../../queries/cardMutations';
import {useSession, useSessionScope} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {CardNumberField} from '../cards';
import {DateTimeField, FieldColumns} from '../common';
import {useDraftForm} from '../editor';
import {CardWriteSheet, type CardSheetProps} from './CardWriteSheet';
import {
  getLoanEnd,
  isLoanEndValid,
  loanFormSchema,
  type LoanFormValues,
} from './loanForm';

export function LendSheet({baseCard, ...sheetProps}: CardSheetProps) {
  const {t} = useTranslation();
  const {getLocalDate} = useFormatter();
  const {timeZone} = useSession();
  const {getServerTime} = useSessionScope();
  const showToast = useToastStore(state => state.showToast);
  const write = useLendSpare(baseCard);
  const {methods, base, values} = useDraftForm<LoanFormValues>({
    name: `loan:${baseCard.id}`,
    resolver: yupResolver(loanFormSchema),
    initialBase: {values: {number: '', endDate: null, endTime: null}},
  });
  const {control, handleSubmit, setError, setValue, reset} = methods;
  const {endDate: chosenDate, endTime} = values;
  const endDate = chosenDate ?? getLocalDate();
  const end = getLoanEnd({endDate, endTime}, timeZone);
  // A retry must repeat its request, even if the end has passed since.
  const isEndValid =
    write.isUnconfirmed || isLoanEndValid(end, getServerTime());

  const submitLoan = handleSubmit(({number}) => {
    if (!isEndValid) {
      return;
    }
    write.mutate(
      {number, endsAt: end.toISOString()},
      {
        onSuccess() {
          showToast(t('cardProfile.loan.done', {number}));
          sheetProps.onClose();
        },
        onError(refusal) {
          const message = findNumberErrorKey(refusal);
          if (message) {
            setError('number', {message}, {shouldFocus: true});
          }
        },
      },
    );
  });

  return (
    <CardWriteSheet
      {...sheetProps}
      write={write}
      icon="lend"
      title={t('cardProfile.loan.title')}
      message={t('cardProfile.loan.message', {
        name: getCardholderName(baseCard),
        number: baseCard.number,
      })}
      confirmLabel={t('cardProfile.loan.confirm')}
      onConfirm={submitLoan}
      onHidden={() => reset(base.values)}
    >
      <CardNumberField
        control={control}
        name="number"
        label={t('cardProfile.loan.number')}
        autoFocus
      />
      <FieldColumns>
        <DateTimeField
          mode="date"
          label={t('cardProfile.loan.until')}
          value={endDate}
          error={isEndValid ? undefined : t('cardProfile.loan.endInvalid')}
          onChange={date => setValue('endDate', date)}
        />
        <DateTimeField
          mode="time"
          label={t('cards.fields.expiryTime')}
          placeholder={t('cardProfile.endOfDay')}
          value={endTime}
          onChange={time => setValue('endTime', time)}
          onClear={() => setValue('endTime', null)}
        />
      </FieldColumns>
    </CardWriteSheet>
  );
}

export function EndLoanSheet({baseCard, ...sheetProps}: CardSheetProps) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const write = useEndLoan(baseCard);

  function submitEnd() {
    write.mutate(undefined, {
      onSuccess() {
        showToast(t('cardProfile.loan.ended'));
        sheetProps.onClose();
      },
    });
  }

  return (
    <CardWriteSheet
      {...sheetProps}
      write={write}
      icon="lend"
      title={t('cardProfile.loan.endTitle', {number: baseCard.loan?.number})}
      message={t('cardProfile.loan.endMessage', {number: baseCard.number})}
      confirmLabel={t('cardProfile.actions.endLoan')}
      onConfirm={submitEnd}
    />
  );
}
