import escapeHtml from 'escape-html';
import type {Installation} from '../../installation/definition.js';
import type {StoredReportJob} from '../jobRepository.js';
import {summarizeReport} from '../summary.js';
import {TEXT_BY_LANGUAGE} from '../text/index.js';

export function composeMail(job: StoredReportJob, installation: Installation) {
  const text = TEXT_BY_LANGUAGE[job.language];
  const {title, scope, period, ...summary} = summarizeReport(job, installation);
  const fields = [...scope, ...summary.fields];
  const rowCountNote = job.rowCount
    ? text.formatAttachmentNote(job.rowCount)
    : text.noRows;
  const introduction =
    job.type === 'summary' ? text.activity.attachmentNote : rowCountNote;
  const fieldLines = fields.map(({label, value}) => `${label}: ${value}`);
  const fieldRows = fields.map(
    ({label, value}) =>
      `<tr><td style="padding:4px 24px 4px 0;color:#5b6475">${escapeHtml(label)}</td><td>${escapeHtml(value)}</td></tr>`,
  );

  return {
    subject: [title, ...scope.map(({value}) => value), period].join(', '),
    text: [title, '', introduction, '', ...fieldLines].join('\n'),
    html: `<div lang="${job.language}" style="font:15px/1.4 system-ui,sans-serif;color:#12151d">
<p style="margin:0;color:#6d51e6;font-weight:600">Lintel</p>
<h1 style="margin:4px 0;font-size:22px">${escapeHtml(title)}</h1>
<p>${escapeHtml(introduction)}</p>
<table style="border-collapse:collapse;font:inherit">${fieldRows.join('')}</table>
</div>`,
  };
}
