import type {TFunction} from 'i18next';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {
  MAX_FLOOR_PLAN_UPLOAD_MEGABYTES,
  MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS,
} from '../../generated/floorPlanLimits';
import {getErrorText, getFieldErrorText} from '../../i18n/errorText';
import type {useUploadFloorPlanImage} from '../../queries/floorPlanImages';
import {useIsOnline} from '../../session/connectionHooks';
import {Button, Field} from '../common';
import type {FloorPlanForm} from './useFloorPlanForm';

const LIMITS = {
  megabytes: MAX_FLOOR_PLAN_UPLOAD_MEGABYTES,
  megapixels: MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS,
};

type Props = {
  form: FloorPlanForm;
  upload: ReturnType<typeof useUploadFloorPlanImage>;
  isDisabled: boolean;
};

export function ImageField({form, upload, isDisabled}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {field, fieldState} = useController({
    control: form.methods.control,
    name: 'image',
  });

  return (
    <Field
      label={t('floorPlans.editor.image')}
      hint={t('floorPlans.editor.imageLimits', LIMITS)}
      error={
        upload.error
          ? describeUploadError(t, upload.error)
          : getFieldErrorText(t, fieldState.error)
      }
    >
      <Button
        variant="secondary"
        icon="upload"
        label={t(
          `floorPlans.editor.${field.value ? 'replaceImage' : 'chooseImage'}`,
        )}
        isBusy={upload.isPending}
        isDisabled={isDisabled || !isOnline}
        onPress={() =>
          upload.mutate(undefined, {
            onSuccess: image => image && field.onChange(image),
          })
        }
      />
    </Field>
  );
}

function describeUploadError(t: TFunction, error: Error): string {
  if (hasErrorCode(error, 'BODY_TOO_LARGE', 'IMAGE_DIMENSIONS_TOO_LARGE')) {
    return t('floorPlans.errors.imageTooLarge', LIMITS);
  }
  if (hasErrorCode(error, 'INVALID_IMAGE', 'INVALID_REQUEST')) {
    return t('floorPlans.errors.imageUnreadable');
  }
  if (hasErrorCode(error, 'TOO_MANY_REQUESTS')) {
    return t('floorPlans.errors.serverBusy');
  }
  const {title, message} = getErrorText(t, error);
  return `${title}. ${message}`;
}
