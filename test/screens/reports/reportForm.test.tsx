import {act, screen} from '@testing-library/react-native';
import {createFakeServer} from '../../support/fakeServer';
import {createFakeServices} from '../../support/fakeServices';
import {renderSignedInApp} from '../../support/renderApp';
import {openReports, sendReport} from '../../support/reportFixtures';
import {
  advanceTime,
  disconnectServer,
  fillField,
  pickDateTime,
  pressButton,
  pressToggle,
  setWindowSize,
  submitSignIn,
} from '../../support/steps';

beforeEach(() => setWindowSize(390, 844));

describe('the report form', () => {
  it('sends the choices, with the address that is not a chip yet', async () => {
    const {listSentRequests} = await openReports();

    await pressToggle('radio', 'Alarm history');
    await pressToggle('radio', 'CSV');
    await pressButton('Last month');
    await sendReport('ops@example.com, hr@example.com');

    expect(listSentRequests()).toEqual([
      {
        type: 'alarmHistory',
        from: '2026-12-01',
        to: '2026-12-31',
        format: 'csv',
        recipients: ['ops@example.com', 'hr@example.com'],
        language: 'en',
      },
    ]);
  });

  it("takes today from the site's time zone", async () => {
    const {listSentRequests} = await openReports([], {
      timeZone: 'Pacific/Auckland',
    });

    await pressButton('Today');
    await sendReport();

    expect(listSentRequests()).toMatchObject([
      {from: '2027-01-11', to: '2027-01-11'},
    ]);
  });

  it("asks for the report in the app's language", async () => {
    const server = createFakeServer();
    const services = createFakeServices();
    services.deviceInfo.languageTags = ['fr-FR'];
    await renderSignedInApp({server, services});

    await pressButton(/^Rapports/);
    fillField('Destinataires', 'ops@example.com');
    await pressButton('Envoyer le rapport');

    expect(server.listRequests('POST /report-jobs')).toMatchObject([
      {body: {language: 'fr'}},
    ]);
  });

  it('accepts a range of 366 days', async () => {
    const {listSentRequests} = await openReports();

    await pickDateTime('From', '2026-01-10');
    await sendReport();

    expect(listSentRequests()).toMatchObject([
      {from: '2026-01-10', to: '2027-01-10'},
    ]);
  });

  it.each([
    ['2026-01-09', 'The date range can be at most 366 days.'],
    ['2027-01-11', 'The last day cannot be before the first.'],
  ])('blocks a range from %s to 2027-01-10', async (from, message) => {
    const {listSentRequests} = await openReports();

    await pickDateTime('From', from);
    await sendReport();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listSentRequests()).toEqual([]);
  });

  it.each([
    ['', 'Add at least one recipient.'],
    ['ops@example', 'An e-mail address is not valid. Correct or delete it.'],
    [
      Array.from({length: 11}, (_, n) => `r${n}@x.com`).join(),
      'A report can go to at most 10 recipients.',
    ],
  ])('blocks the recipients "%s"', async (text, message) => {
    const {listSentRequests} = await openReports();

    await sendReport(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listSentRequests()).toEqual([]);
  });

  it('reopens an invalid chip for editing', async () => {
    await openReports();
    fillField('Recipients', 'ops@example,');

    await pressButton('Invalid address ops@example, edit');

    expect(screen.getByLabelText('Recipients')).toHaveDisplayValue(
      'ops@example',
    );
  });

  it('removes a chip', async () => {
    await openReports();
    fillField('Recipients', 'ops@example.com hr@example.com ');

    await pressButton('Remove ops@example.com');

    expect(screen.getByText('Recipients · 1 of 10')).toBeOnTheScreen();
  });

  it('explains the range of a card report', async () => {
    await openReports();

    await pressToggle('radio', 'Card list');

    expect(screen.getByText(/as it was in this period/)).toBeOnTheScreen();
  });

  it('suggests another format for a PDF with too many rows', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'REPORT_TOO_LARGE', {
      maxRowCount: 20_000,
    });

    await sendReport();

    expect(screen.getByText('More than 20,000 rows')).toBeOnTheScreen();
    expect(
      screen.getByText(/Choose CSV or XLSX, or a shorter/),
    ).toBeOnTheScreen();
  });

  it('withdraws "too long for a PDF" when CSV is chosen', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'REPORT_TOO_LARGE', {
      maxRowCount: 20_000,
    });
    await sendReport();

    await pressToggle('radio', 'CSV');

    expect(screen.queryByText(/too long for a PDF/)).toBeNull();
  });

  it('keeps its input after a refusal', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'INTERNAL_ERROR');

    await sendReport();

    expect(screen.getByText('ops@example.com')).toBeOnTheScreen();
  });

  it('keeps its input when a tablet rotates', async () => {
    await openReports();
    await pressToggle('radio', 'CSV');

    act(() => setWindowSize(1194, 834));
    await advanceTime();

    expect(screen.getByRole('radio', {name: 'CSV'})).toBeChecked();
  });

  it('offers only the types whose data the operator may view', async () => {
    await openReports([], {permissions: ['reports.request', 'cards.view']});

    expect(screen.getByRole('radio', {name: 'Card list'})).toBeChecked();
    expect(
      screen.queryByText(/Door events|Level members|Audit trail/),
    ).toBeNull();
  });

  it('says so when the operator may view no data', async () => {
    await openReports([], {permissions: ['reports.request']});

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    const {server} = await openReports();

    await disconnectServer(server);

    expect(screen.getByRole('button', {name: 'Send report'})).toBeDisabled();
  });

  it('keeps its input across an expired session', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'SESSION_ENDED');

    await sendReport('ops@example.com,');
    await submitSignIn();

    expect(screen.getByText('ops@example.com')).toBeOnTheScreen();
  });
});

describe('the scope of a report', () => {
  const DEFAULT_REQUEST = {
    type: 'doorEvents',
    from: '2027-01-04',
    to: '2027-01-10',
    format: 'pdf',
    recipients: ['ops@example.com'],
    language: 'en',
  };

  async function chooseDoorAndCardholder() {
    await pressButton('All doors');
    await pressToggle('radio', 'Server room');
    await pressButton('All cardholders');
    await pressButton(/Mei Lin/);
  }

  it('is sent with the chosen door and cardholder', async () => {
    const {listSentRequests} = await openReports();

    await chooseDoorAndCardholder();
    await sendReport();

    expect(listSentRequests()).toMatchObject([
      {doorId: 'd12', cardId: 'card-1'},
    ]);
  });

  it('is sent with a deleted cardholder', async () => {
    const {server, listSentRequests} = await openReports();
    const items = [
      {
        cardId: 'card-9',
        firstName: 'Ann',
        lastName: 'Reed',
        number: '9',
        department: null,
        deletedAt: '2026-12-01T10:00:00Z',
      },
    ];
    server.respond('GET /deleted-cardholders', {items, nextCursor: null});

    await pressButton('All cardholders');
    await pressToggle('radio', 'Deleted');
    await advanceTime();
    await pressButton(/Ann Reed/);
    await sendReport();

    expect(listSentRequests()).toMatchObject([{cardId: 'card-9'}]);
  });

  it('names the start of the history for an earlier period', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'PERIOD_BEFORE_HISTORY', {
      historyStartDate: '2027-01-12',
    });

    await sendReport();

    expect(screen.getByText(/history starts on 12 Jan 2027/)).toBeOnTheScreen();
  });

  it('is sent without a removed door', async () => {
    const {listSentRequests} = await openReports();
    await chooseDoorAndCardholder();

    await pressButton('Remove Server room');
    await sendReport();

    expect(listSentRequests()).toEqual([
      {...DEFAULT_REQUEST, cardId: 'card-1'},
    ]);
  });

  it.each([
    ['Alarm history', {type: 'alarmHistory', doorId: 'd12'}],
    ['Card list', {type: 'cardList'}],
  ])('has only the fields that %s accepts', async (typeName, fields) => {
    const {listSentRequests} = await openReports();
    await chooseDoorAndCardholder();

    await pressToggle('radio', typeName);
    await sendReport();

    expect(listSentRequests()).toEqual([{...DEFAULT_REQUEST, ...fields}]);
  });

  it('offers no card search without the permission to view cards', async () => {
    await openReports([], {permissions: ['reports.request', 'events.view']});

    expect(screen.getByText('All doors')).toBeOnTheScreen();
    expect(screen.queryByText('All cardholders')).toBeNull();
  });

  it('explains a card that the server does not know', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'UNKNOWN_CARD');
    await chooseDoorAndCardholder();

    await sendReport();

    expect(screen.getByText('Door or cardholder not found')).toBeOnTheScreen();
  });
});
