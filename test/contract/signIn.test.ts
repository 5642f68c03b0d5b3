import openApiDocument from '../../server/openapi.json';
import {
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
} from '../../src/domain/signInForm';

describe('sign-in form', () => {
  it("has the server's length limits", () => {
    expect(
      openApiDocument.components.schemas.SignInRequest.properties,
    ).toMatchObject({
      username: {maxLength: MAX_USERNAME_LENGTH},
      password: {maxLength: MAX_PASSWORD_LENGTH},
    });
  });
});
