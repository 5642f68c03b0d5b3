import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import type {
  CardImport,
  ImportInspection,
  ImportRow,
  InspectedColumn,
} from '../../src/api/cardImports';
import type {Schemas} from '../../src/api/types';
import {FakeProblem} from '../support/fakeServer';
import {renderAppWithLevels} from '../support/levelFixtures';
import {
  disconnectServer,
  openArea,
  pressButton,
  pressToggle,
} from '../support/steps';

const IMPORT_ROUTE = 'POST /card-imports';
const INSPECTION_ROUTE = 'POST /card-import-inspections';
/** A byte order mark, then a byte that is not UTF-8. */
const FILE_BYTES = [0xef, 0xbb, 0xbf, 0xe9];

function buildRow(
  rowNumber: number,
  ...problems: Schemas['ImportProblem'][]
): ImportRow {
  return {
    rowNumber,
    number: '0042',
    firstName: 'Mei',
    lastName: 'Lin',
    state: 'active',
    outcome: 'new',
    hasPin: false,
    isKeptLost: false,
    validFrom: null,
    expiresOn: null,
    accessLevels: [],
    problems,
  };
}

function buildPreview(
  rows: ImportRow[],
  overrides: Partial<CardImport> = {},
): CardImport {
  return {
    rows,
    rowCount: rows.length,
    problemRowCount: rows.filter(({problems}) => problems.length > 0).length,
    rowWithoutLevelCount: rows.length,
    skippedRowCount: 0,
    newRowCount: rows.filter(({problems}) => problems.length === 0).length,
    changedRowCount: 0,
    unchangedRowCount: 0,
    keptLostRowCount: 0,
    changeHash: 'hash-1',
    importedCount: 0,
    ignoredHeaders: [],
    ...overrides,
  };
}

function buildInspection(
  ...extraColumns: Partial<InspectedColumn>[]
): ImportInspection {
  const columns: Partial<InspectedColumn>[] = [
    {header: 'Badge', choice: 'number'},
    {header: 'Name', choice: 'firstLastName'},
    ...extraColumns,
  ];
  return {
    rowCount: 3,
    enrolledCount: 2,
    isRemembered: false,
    sheetNames: [],
    columns: columns.map((column, index) => ({
      position: index + 1,
      header: '',
      sampleValues: ['x'],
      choice: null,
      stateValues: null,
      ...column,
    })),
  };
}

async function openImport(inspection = buildInspection()) {
  const app = await renderAppWithLevels();
  app.server.respond(INSPECTION_ROUTE, inspection);
  app.server.respond(IMPORT_ROUTE, buildPreview([buildRow(2)]));
  app.services.documentPicker.pickSpreadsheet.mockResolvedValue({
    name: 'starters.csv',
    content: new Uint8Array(FILE_BYTES).buffer,
  });
  await openArea('Cards');
  await pressButton('Import cards');
  return app;
}

async function previewFile(preview = buildPreview([buildRow(2)])) {
  const app = await openImport();
  app.server.respond(IMPORT_ROUTE, ({params}) => ({
    ...preview,
    importedCount: params.dryRun === 'true' ? 0 : preview.rowCount,
  }));
  await pressButton('Choose file');
  await pressButton('Review changes');
  return app;
}

describe('choosing a file', () => {
  it('stays on the explanation of the columns after a cancellation', async () => {
    const {services} = await openImport();
    services.documentPicker.pickSpreadsheet.mockResolvedValue(null);

    await pressButton('Choose file');

    expect(screen.getByText('Required columns')).toBeOnTheScreen();
  });

  it('sends its bytes unchanged, as a dry run', async () => {
    const {server} = await previewFile();

    expect(
      server
        .listRequests(IMPORT_ROUTE)
        .map(({params, body}) => [
          params.dryRun,
          [...new Uint8Array(body as ArrayBuffer)],
        ]),
    ).toEqual([['true', FILE_BYTES]]);
  });

  it('refuses one over 5 MB without a request', async () => {
    const {server, services} = await openImport();
    services.documentPicker.pickSpreadsheet.mockResolvedValue({
      name: 'all.csv',
      content: null,
    });

    await pressButton('Choose file');

    expect(screen.getByText('The file is larger than 5 MB')).toBeOnTheScreen();
    expect(server.listRequests(INSPECTION_ROUTE)).toEqual([]);
  });

  it('reports one that cannot be read', async () => {
    const {services} = await openImport();
    services.documentPicker.pickSpreadsheet.mockRejectedValue(
      new Error('ENOENT'),
    );

    await pressButton('Choose file');

    expect(screen.getByText('The file could not be read')).toBeOnTheScreen();
  });

  it.each<[Schemas['ProblemCode'], Partial<Schemas['Problem']>, string]>([
    ['IMPORT_NOT_UTF8', {rowNumber: 7}, 'Row 7 is not UTF-8 text'],
    ['IMPORT_TOO_MANY_ROWS', {}, 'The file has more than 20,000 rows'],
    ['IMPORT_WORKBOOK_UNREADABLE', {}, 'The workbook cannot be read'],
  ])('explains the refusal %s', async (code, extensions, expectedText) => {
    const {server} = await openImport();
    server.refuse(INSPECTION_ROUTE, code, extensions);

    await pressButton('Choose file');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('mapping the columns', () => {
  const enabledColumn = {
    header: 'Enabled',
    sampleValues: ['no'],
    stateValues: [{value: 'no', state: null}],
  };

  async function chooseFile(inspection: ImportInspection) {
    const app = await openImport(inspection);
    await pressButton('Choose file');
    return app;
  }

  async function chooseOption(rowName: string, optionName: string) {
    await pressButton(rowName);
    await pressToggle('radio', optionName);
  }

  const getReviewButton = () =>
    screen.getByRole('button', {name: 'Review changes'});

  it('allows no review while a column or a state value is open', async () => {
    await chooseFile(buildInspection(enabledColumn));
    expect(getReviewButton()).toBeDisabled();

    await chooseOption('Enabled, Choose', 'State');

    expect(getReviewButton()).toBeDisabled();
  });

  it('sends the choices', async () => {
    const {server} = await chooseFile(buildInspection(enabledColumn));

    await chooseOption('Enabled, Choose', 'State');
    await chooseOption('no, Choose', 'Suspended');
    await pressToggle('switch', /2 numbers are already enrolled/);
    await pressButton('Review changes');

    expect(server.listRequests(IMPORT_ROUTE)[0]?.params).toMatchObject({
      column: ['1:number', '2:firstLastName', '3:state'],
      stateValue: ['no:suspended'],
      updateExisting: 'true',
    });
  });

  it('reopens the column whose field another takes, and counts the numbers again', async () => {
    const {server} = await chooseFile(buildInspection({header: 'Credential'}));
    server.respond(INSPECTION_ROUTE, {...buildInspection(), enrolledCount: 1});

    await chooseOption('Credential, Choose', 'Card number');

    expect(
      screen.getByRole('button', {name: 'Badge, Choose'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 number is already enrolled')).toBeOnTheScreen();
  });

  it('keeps the choices for a corrected file', async () => {
    await chooseFile(buildInspection({header: 'Desk'}));
    await chooseOption('Desk, Choose', 'Ignore');

    await pressButton('Change');

    expect(
      screen.getByRole('button', {name: 'Desk, Ignore'}),
    ).toBeOnTheScreen();
  });

  it('hides the samples of a PIN column', async () => {
    await chooseFile(
      buildInspection({header: 'PIN', choice: 'pin', sampleValues: ['4711']}),
    );

    expect(screen.queryByText('4711')).toBeNull();
  });
});

describe('import preview', () => {
  const problemRow = buildRow(14, {
    code: 'duplicateNumber',
    column: 'number',
    value: '0042',
    firstRowNumber: 2,
  });
  const ambiguousRow = buildRow(2, {
    code: 'ambiguousDate',
    column: 'expiresOn',
    value: '03/04/2028',
  });

  it("names a problem's row and cause", async () => {
    await previewFile(buildPreview([buildRow(2), problemRow]));

    expect(screen.getByText('Row 14')).toBeOnTheScreen();
    expect(
      screen.getByText('Card number 0042 is also in row 2.'),
    ).toBeOnTheScreen();
  });

  it('offers no import while a row has a problem', async () => {
    await previewFile(buildPreview([buildRow(2), problemRow]));

    expect(screen.queryByRole('button', {name: /^Import \d/})).toBeNull();
    expect(
      screen.getByRole('button', {name: 'Choose another file'}),
    ).toBeEnabled();
  });

  it('shows each change, and that a lost card stays blocked', async () => {
    const row: ImportRow = {
      ...buildRow(2),
      outcome: 'changed',
      isKeptLost: true,
      change: {
        before: {lastName: 'Li', accessLevels: ['Staff']},
        after: {lastName: 'Lin', accessLevels: ['Roof']},
      },
    };

    await previewFile(
      buildPreview([row], {
        newRowCount: 0,
        changedRowCount: 1,
        unchangedRowCount: 4,
      }),
    );

    expect(
      screen.getByText('0 new · 1 changed · 4 unchanged'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Last name: Li → Lin')).toBeOnTheScreen();
    expect(
      screen.getByText('Access levels: + Roof, − Staff'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/stays blocked/)).toBeOnTheScreen();
  });

  it.each(['Back', 'Columns'])(
    'returns to the columns with %s',
    async label => {
      await previewFile();

      await pressButton(label);

      expect(screen.getByText('What each column holds')).toBeOnTheScreen();
    },
  );

  it('names the ignored columns', async () => {
    await previewFile(
      buildPreview([buildRow(2)], {ignoredHeaders: ['PIN', 'Desk']}),
    );

    expect(screen.getByText('PIN, Desk')).toBeOnTheScreen();
  });

  it('virtualizes 1,000 problem rows and says that there are more', async () => {
    const rows = Array.from({length: 1000}, (_, index) => ({
      ...problemRow,
      rowNumber: index + 2,
    }));

    await previewFile(
      buildPreview(rows, {rowCount: 20_000, problemRowCount: 20_000}),
    );

    expect(
      screen.getByText('20,000 rows with problems · first 1,000 shown'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText(/^Row \d/).length).toBeLessThan(60);
  });

  it('asks for no change to a file whose only problem is the date order', async () => {
    await previewFile(buildPreview([ambiguousRow]));

    expect(screen.getByText('Choose how to read the dates')).toBeOnTheScreen();
    expect(screen.queryByText(/Fix the file/)).toBeNull();
  });

  it('imports with the date order that the operator chose', async () => {
    const {server} = await previewFile(buildPreview([ambiguousRow]));
    server.respond(IMPORT_ROUTE, buildPreview([buildRow(2)]));

    await pressButton('March 4 (month first)');
    await pressButton('Import 1 card');

    expect(server.listRequests(IMPORT_ROUTE).slice(1)).toMatchObject([
      {params: {dryRun: 'true', dateOrder: 'monthFirst'}},
      {params: {dryRun: 'false', dateOrder: 'monthFirst'}},
    ]);
  });
});

describe('importing', () => {
  const numberInUse = buildPreview([
    buildRow(2, {code: 'numberInUse', column: 'number', value: '0042'}),
  ]);

  async function importWithFailure(error: unknown) {
    const {server} = await previewFile();
    server.respond(IMPORT_ROUTE, ({params}) =>
      params.dryRun === 'true' ? numberInUse : Promise.reject(error),
    );
    await pressButton('Import 1 card');
  }

  it('reports the number of imported cards', async () => {
    await previewFile(buildPreview([buildRow(2), buildRow(3)]));

    await pressButton('Import 2 cards');

    expect(screen.getByText('2 cards imported')).toBeOnTheScreen();
  });

  it('sends the level chosen for the cards that have none', async () => {
    const {server} = await previewFile();

    await pressButton('Add access level');
    await pressToggle('checkbox', /^Engineering/);
    await pressButton('Done');
    await pressButton('Import 1 card');

    expect(server.listRequests(IMPORT_ROUTE).at(-1)).toMatchObject({
      params: {
        dryRun: 'false',
        expectedChangeHash: 'hash-1',
        defaultLevelId: ['level-1'],
      },
    });
  });

  it('shows a problem that arose after the preview', async () => {
    await importWithFailure(new FakeProblem('IMPORT_HAS_PROBLEMS'));

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
    expect(screen.getByText(/^Card number in use: 0042/)).toBeOnTheScreen();
  });

  it('does not claim a failure when the response is lost', async () => {
    await importWithFailure(
      new AxiosError('Network Error', AxiosError.ERR_NETWORK),
    );

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const {server} = await previewFile();

    await disconnectServer(server);

    expect(screen.getByRole('button', {name: 'Import 1 card'})).toBeDisabled();
  });
});
