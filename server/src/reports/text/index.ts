import type {ReportLanguage} from '../schemas.js';
import {en} from './en.js';
import {es} from './es.js';
import {fr} from './fr.js';

/** The words of the report files and their mail. */
export type ReportText = typeof en;

export const TEXT_BY_LANGUAGE: Record<ReportLanguage, ReportText> = {
  en,
  fr,
  es,
};
