import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServer} from '../../support/fakeServer';
import {createFakeServices} from '../../support/fakeServices';
import {renderSignedInApp} from '../../support/renderApp';
import {openReports, sendReport} from '../../support/reportFixtures';
import {
  disconnectServer,
  fillField,
  pickDateTime,
  pressButton,
  submitSignIn,
} from '../../support/steps';

describe('the report form', () => {
  it('sends the choices, with the address that is not a chip yet', async () => {
    const {listSentRequests} = await openReports();

    fireEvent.press(screen.getByRole('radio', {name: 'Alarm history'}));
    fireEvent.press(screen.getByRole('radio', {name: 'CSV'}));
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

  it('marks an invalid chip and reopens it for editing', async () => {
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

    fireEvent.press(screen.getByRole('radio', {name: 'Card list'}));

    expect(await screen.findByText(/valid at some time/)).toBeOnTheScreen();
  });

  it('names the way out of a PDF with too many rows, and keeps the input', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'REPORT_TOO_LARGE', {
      maxRowCount: 20_000,
    });

    await sendReport();

    expect(screen.getByText('More than 20,000 rows')).toBeOnTheScreen();
    expect(
      screen.getByText(/Choose CSV or XLSX, or a shorter/),
    ).toBeOnTheScreen();
    expect(screen.getByText('ops@example.com')).toBeOnTheScreen();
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
