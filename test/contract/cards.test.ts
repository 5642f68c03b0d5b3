import openApiDocument from '../../server/openapi.json';
import {MAX_PHOTO_BYTE_COUNT} from '../../src/components/photo/badgePhoto';
import {CARD_STATES} from '../../src/domain/card';
import {
  CARD_NUMBER_PATTERN,
  EMAIL_PATTERN,
  MAX_DEPARTMENT_LENGTH,
  MAX_LEVEL_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  PIN_PATTERN,
} from '../../src/domain/cardForm';

const {schemas} = openApiDocument.components;

describe('card form', () => {
  it.each(['NewCard', 'CardUpdate'] as const)('has the limits of %s', name => {
    expect(schemas[name].properties).toMatchObject({
      firstName: {minLength: 1, maxLength: MAX_NAME_LENGTH},
      lastName: {minLength: 1, maxLength: MAX_NAME_LENGTH},
      number: {pattern: CARD_NUMBER_PATTERN.source},
      pin: {pattern: PIN_PATTERN.source},
      department: {maxLength: MAX_DEPARTMENT_LENGTH},
      email: {pattern: EMAIL_PATTERN.source},
      notes: {maxLength: MAX_NOTES_LENGTH},
      accessLevelIds: {maxItems: MAX_LEVEL_COUNT},
    });
  });

  it('has the number format of CardReplacement', () => {
    expect(schemas.CardReplacement.properties.number.pattern).toBe(
      CARD_NUMBER_PATTERN.source,
    );
  });

  it("offers the server's states", () => {
    expect(new Set(CARD_STATES)).toEqual(new Set(schemas.CardState.enum));
  });

  it("keeps a photo within the server's size limit", () => {
    const {description} =
      openApiDocument.paths['/cards/{id}/photo'].put.requestBody;

    expect(MAX_PHOTO_BYTE_COUNT).toBeLessThanOrEqual(
      Number(/\d+/.exec(description)),
    );
  });
});
