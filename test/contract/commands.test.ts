import openApiDocument from '../../server/openapi.json';
import {
  MAX_UNLOCK_MINUTES,
  MIN_UNLOCK_MINUTES,
} from '../../src/domain/commands';

describe('timed unlock', () => {
  it("has the server's duration limits", () => {
    expect(
      openApiDocument.components.schemas.CommandRequest.properties
        .durationMinutes,
    ).toMatchObject({minimum: MIN_UNLOCK_MINUTES, maximum: MAX_UNLOCK_MINUTES});
  });
});
