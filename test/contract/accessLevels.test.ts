import openApiDocument from '../../server/openapi.json';
import {MAX_ASSIGNMENT_COUNT} from '../../src/domain/assignment';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '../../src/domain/cardImport';
import {
  MAX_ENTRY_COUNT,
  MAX_LEVEL_NAME_LENGTH,
  MIN_ENTRY_COUNT,
} from '../../src/domain/levelForm';

const {schemas} = openApiDocument.components;

describe('level form', () => {
  it.each(['NewAccessLevel', 'AccessLevelUpdate'] as const)(
    'has the limits of %s',
    schemaName => {
      expect(schemas[schemaName].properties).toMatchObject({
        name: {minLength: 1, maxLength: MAX_LEVEL_NAME_LENGTH},
        entries: {minItems: MIN_ENTRY_COUNT, maxItems: MAX_ENTRY_COUNT},
      });
    },
  );
});

describe('level assignment', () => {
  it("has the server's limit", () => {
    expect(schemas.AssignmentChange.properties).toMatchObject({
      addCardIds: {maxItems: MAX_ASSIGNMENT_COUNT},
      removeCardIds: {maxItems: MAX_ASSIGNMENT_COUNT},
    });
  });
});

describe('card import', () => {
  it("has the server's size limit", () => {
    expect(
      openApiDocument.paths['/card-imports'].post.requestBody.description,
    ).toContain(`${MAX_IMPORT_BYTE_COUNT} bytes`);
  });

  it("has the server's row limit", () => {
    expect(schemas.CardImport.properties.rowCount).toMatchObject({
      maximum: MAX_IMPORT_ROW_COUNT,
    });
  });
});
