import openApiDocument from '../../server/openapi.json';
import {
  MAX_CODE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../src/domain/credentialForms';
import {MAX_DISPLAY_NAME_LENGTH} from '../../src/domain/operatorForm';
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
      newPassword: {
        minLength: MIN_PASSWORD_LENGTH,
        maxLength: MAX_PASSWORD_LENGTH,
      },
      code: {maxLength: MAX_CODE_LENGTH},
    });
  });
});

describe('operator form', () => {
  it("has the server's length limits", () => {
    expect(
      openApiDocument.components.schemas.NewOperator.properties,
    ).toMatchObject({
      username: {maxLength: MAX_USERNAME_LENGTH},
      displayName: {maxLength: MAX_DISPLAY_NAME_LENGTH},
    });
  });
});
