import openApiDocument from '../../server/openapi.json';
import {MAX_RECIPIENT_COUNT} from '../../src/domain/recipients';
import {MAX_RANGE_DAY_COUNT} from '../../src/domain/reportForm';
import {
  ADDRESS_PATTERN,
  MAX_ADDRESS_LENGTH,
} from '../../src/generated/emailAddress';

describe('report form', () => {
  it("has the server's limits", () => {
    expect(openApiDocument.components.schemas.ReportRequest).toMatchObject({
      'x-maxRangeDayCount': MAX_RANGE_DAY_COUNT,
      properties: {
        recipients: {
          minItems: 1,
          maxItems: MAX_RECIPIENT_COUNT,
          items: {
            maxLength: MAX_ADDRESS_LENGTH,
            pattern: ADDRESS_PATTERN.source,
          },
        },
      },
    });
  });
});
