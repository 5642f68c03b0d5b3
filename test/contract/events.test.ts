import openApiDocument from '../../server/openapi.json';
import {MAX_COMMENT_LENGTH} from '../../src/domain/event';

describe('acknowledgement comment', () => {
  it("has the server's length limit", () => {
    expect(
      openApiDocument.components.schemas.AcknowledgementRequest.properties,
    ).toMatchObject({comment: {maxLength: MAX_COMMENT_LENGTH}});
  });
});
