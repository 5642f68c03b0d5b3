import type {ReportLanguage} from '../schemas.js';
import {APP_LABELS_BY_LANGUAGE} from './appLabels.generated.js';
import {en} from './en.js';
import {es} from './es.js';
import {fr} from './fr.js';

function addAppLabels(text: typeof en, language: ReportLanguage) {
  const labels = APP_LABELS_BY_LANGUAGE[language];
  return {
    ...text,
    ...labels,
    summaryFields: {...labels.summaryFields, ...text.summaryFields},
    columns: {...labels.columns, ...text.columns},
    denialReasons: {...labels.denialReasons, other: text.otherDenialReason},
  };
}

/** The words of the report files and their mail. */
export type ReportText = ReturnType<typeof addAppLabels>;

export const TEXT_BY_LANGUAGE: Record<ReportLanguage, ReportText> = {
  en: addAppLabels(en, 'en'),
  fr: addAppLabels(fr, 'fr'),
  es: addAppLabels(es, 'es'),
};
