import openApiDocument from '../../server/openapi.json';
import {
  MAX_RULE_NAME_LENGTH,
  MAX_STEP_RECIPIENT_COUNT,
} from '../../src/domain/alertRuleForm';

describe('alert rule form', () => {
  it("has the server's limits", () => {
    expect(openApiDocument.components.schemas.NewAlertRule).toMatchObject({
      properties: {
        name: {maxLength: MAX_RULE_NAME_LENGTH},
        recipients: {minItems: 1, maxItems: MAX_STEP_RECIPIENT_COUNT},
      },
    });
  });
});
