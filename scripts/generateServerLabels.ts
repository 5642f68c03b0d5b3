import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {createI18n, messagesByLanguage} from '../src/i18n/createI18n';
import {listKeys} from '../src/utils/records';
import {getServerLabels} from './serverLabels';

const labelsByLanguage = Object.fromEntries(
  listKeys(messagesByLanguage).map(language => [
    language,
    getServerLabels(createI18n(language).t),
  ]),
);

writeFileSync(
  path.join(__dirname, '../server/src/reports/text/appLabels.generated.ts'),
  '// Generated from the app\'s src/i18n/locales by "npm run generate". Do not edit.\n\n' +
    `export const APP_LABELS_BY_LANGUAGE = ${JSON.stringify(labelsByLanguage, null, 2)};\n`,
);
