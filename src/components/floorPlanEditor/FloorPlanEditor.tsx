import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {FloorPlan} from '../../api/floorPlans';
import {
  MAX_FLOOR_PLAN_COUNT_PER_SITE,
  MAX_FLOOR_PLAN_NAME_LENGTH,
} from '../../generated/floorPlanLimits';
import {useEditorExit} from '../../hooks/useEditorExit';
import type {ErrorText} from '../../i18n/errorText';
import {useUploadFloorPlanImage} from '../../queries/floorPlanImages';
import {useDeleteFloorPlan} from '../../queries/floorPlans';
import {useSelectedSite} from '../../queries/sites';
import {useToastStore} from '../../stores';
import {Chip, ChipGroup, Field, FormTextField} from '../common';
import {DeleteButton, EditorFooter, EditorScreen, SaveButton} from '../editor';
import {FloorPlanConflictSheet} from './FloorPlanConflictSheet';
import {ImageField} from './ImageField';
import {PinEditor} from './PinEditor';
import {useFloorPlanForm, type FloorPlanForm} from './useFloorPlanForm';

type Props = {
  /** Undefined for a new plan. */
  floorPlan: FloorPlan | undefined;
  defaultSiteId: string;
  isDeleted: boolean;
  onCreated: (floorPlanId: string) => void;
  onSaved: (floorPlanId: string) => void;
};

export function FloorPlanEditor({
  floorPlan,
  defaultSiteId,
  isDeleted,
  onCreated,
  onSaved,
}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const {isClosing, closeEditor} = useEditorExit();
  const form = useFloorPlanForm(floorPlan, defaultSiteId, onCreated);
  const upload = useUploadFloorPlanImage();
  const deletion = useDeleteFloorPlan(floorPlan?.id ?? 'new');
  const {image} = form.values;
  const isDisabled = isDeleted || form.write.isPending;

  function handleSaved({id, name}: FloorPlan) {
    showToast(t('floorPlans.editor.saved', {name}));
    onSaved(id);
    closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={floorPlan?.name ?? t('floorPlans.editor.newTitle')}
      actions={
        floorPlan && (
          <DeleteButton
            deletion={deletion}
            label={t('floorPlans.delete.action')}
            title={t('floorPlans.delete.title', {name: floorPlan.name})}
            message={t('floorPlans.delete.message')}
            successMessage={t('floorPlans.delete.done', {name: floorPlan.name})}
            isDisabled={isDisabled}
            onDeleted={closeEditor}
          />
        )
      }
      canEdit={!isDeleted}
      isDeleted={isDeleted && !deletion.isPending && !deletion.isSuccess}
      isClosing={isClosing}
      footer={
        <EditorFooter
          form={form}
          conflictTitle={t('floorPlans.conflict.title')}
          errorText={describeSaveError(t, form.saveError)}
        >
          <SaveButton
            form={form}
            label={t('floorPlans.editor.save')}
            isDisabled={upload.isPending}
            onSaved={handleSaved}
          />
        </EditorFooter>
      }
      sheets={
        floorPlan && (
          <FloorPlanConflictSheet floorPlan={floorPlan} form={form} />
        )
      }
    >
      <FormTextField
        control={form.methods.control}
        name="name"
        label={t('floorPlans.editor.name')}
        placeholder={t('floorPlans.editor.namePlaceholder')}
        maxLength={MAX_FLOOR_PLAN_NAME_LENGTH}
        enterKeyHint="done"
        readOnly={isDisabled}
      />
      {!floorPlan && <SiteField form={form} />}
      {image && <PinEditor form={form} image={image} isDisabled={isDisabled} />}
      <ImageField form={form} upload={upload} isDisabled={isDisabled} />
    </EditorScreen>
  );
}

/** The first pin fixes the site, because every pin belongs to it. */
function SiteField({form}: {form: FloorPlanForm}) {
  const {t} = useTranslation();
  const {sites} = useSelectedSite();
  const {siteId, pins} = form.values;
  return (
    sites.length > 1 && (
      <Field label={t('floorPlans.editor.site')}>
        <ChipGroup>
          {sites.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === siteId}
              isDisabled={id !== siteId && pins.length > 0}
              onPress={() => form.methods.setValue('siteId', id)}
            />
          ))}
        </ChipGroup>
      </Field>
    )
  );
}

function describeSaveError(
  t: TFunction,
  error: Error | null,
): ErrorText | undefined {
  if (hasErrorCode(error, 'TOO_MANY_FLOOR_PLANS')) {
    return t('floorPlans.errors.tooManyPlans', {
      returnObjects: true,
      maxCount: MAX_FLOOR_PLAN_COUNT_PER_SITE,
    });
  }
  return hasErrorCode(error, 'UNKNOWN_PIN_TARGET')
    ? t('floorPlans.errors.unknownTarget', {returnObjects: true})
    : undefined;
}
