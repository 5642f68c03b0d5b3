import {screen} from '@testing-library/react-native';
import {buildAlarm} from '../../support/eventBuilders';
import {
  changeServer,
  delayResponses,
  openEvents,
  renderAppWithEvents,
} from '../../support/eventFixtures';
import {listIdempotencyKeys} from '../../support/fakeServer';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  setWindowSize,
  submitSignIn,
} from '../../support/steps';

const ACKNOWLEDGEMENT_ROUTE = 'POST /events/1/acknowledgement';
const COMMENT_LABEL = 'Comment (optional)';

beforeEach(() => setWindowSize(390, 844));

describe('Acknowledgement', () => {
  async function openSheet() {
    const app = await openEvents({seedEvents: eventLog => eventLog.addAlarm()});
    await pressButton('Acknowledge');
    return app;
  }

  it('shows the operator, the time and the comment', async () => {
    await openSheet();

    fillField(COMMENT_LABEL, ' Engineer on site ');
    await pressButton('Acknowledge alarm');

    expect(
      screen.getByText('Acknowledged by Front desk · 09:41'),
    ).toBeOnTheScreen();
    expect(screen.getByText('“Engineer on site”')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Acknowledge'})).toBeNull();
  });

  it('is dated in the row when it came on a later day than the alarm', async () => {
    await openEvents({
      seedEvents(eventLog) {
        eventLog.addAlarm({time: '2027-01-10T23:50:00.000Z'});
        eventLog.acknowledgeAlarm('1', 'Night desk');
      },
    });

    expect(
      screen.getByText('Acknowledged by Night desk · Today, 09:41'),
    ).toBeOnTheScreen();
  });

  it('needs no comment', async () => {
    const {server} = await openSheet();

    await pressButton('Acknowledge alarm');

    expect(server.listRequests(ACKNOWLEDGEMENT_ROUTE)).toMatchObject([
      {body: {}},
    ]);
    expect(screen.getByText('Alarm acknowledged')).toBeOnTheScreen();
  });

  it('replaces one quick phrase with another', async () => {
    await openSheet();

    await pressButton('False alarm');
    await pressButton('Guard dispatched');

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(
      'Guard dispatched',
    );
  });

  it('appends a quick phrase to typed text', async () => {
    await openSheet();

    fillField(COMMENT_LABEL, 'Delivery.');
    await pressButton('False alarm');

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(
      'Delivery. False alarm',
    );
  });

  it('keeps the comment when the sheet is closed and opened again', async () => {
    await openSheet();
    fillField(COMMENT_LABEL, 'Delivery');

    await pressButton('Cancel');
    await pressButton('Acknowledge');

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Delivery');
  });

  async function submitAfterAnotherOperator() {
    const {server} = await openSheet();
    const acknowledgement = {
      ackBy: 'Night desk',
      ackAt: '2027-01-11T09:40:00.000Z',
      ackComment: 'Wind',
    };
    server.refuse(
      ACKNOWLEDGEMENT_ROUTE,
      'ALREADY_ACKNOWLEDGED',
      acknowledgement,
    );
    server.respond(
      'GET /events/1',
      buildAlarm({...acknowledgement, acknowledged: true, changeSequence: 2}),
    );
    await pressButton('Acknowledge alarm');
  }

  it('shows who acknowledged first when the server refuses', async () => {
    await submitAfterAnotherOperator();

    expect(
      screen.getByText('Already acknowledged by Night desk'),
    ).toBeOnTheScreen();
    expect(screen.getByText('09:40 · “Wind”')).toBeOnTheScreen();
  });

  it("updates the alarm's row when the server refuses", async () => {
    await submitAfterAnotherOperator();

    await pressButton('Done');

    expect(screen.getByText(/^Acknowledged by Night desk/)).toBeOnTheScreen();
  });

  it('reports an acknowledgement that arrives while the sheet is open', async () => {
    const {eventLog} = await openSheet();

    await changeServer(() => eventLog.acknowledgeAlarm('1', 'Night desk'));

    expect(
      screen.getByText('Already acknowledged by Night desk'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Acknowledge alarm')).toBeNull();
  });

  describe('after another operator', () => {
    const commentRoute = 'POST /events/1/comments';

    async function typeComment() {
      const app = await openSheet();
      app.server.respond(commentRoute, () => {
        const alarm = buildAlarm({
          acknowledged: true,
          ackBy: 'Night desk',
          changeSequence: 3,
          comments: [
            {
              time: '2027-01-11T09:41:00.000Z',
              operatorName: 'Front desk',
              comment: 'Delivery',
            },
          ],
        });
        app.server.respond('GET /events/1', alarm);
        return alarm;
      });
      fillField(COMMENT_LABEL, 'Delivery');
      return app;
    }

    it('turns a refused comment into a further comment', async () => {
      const {server} = await typeComment();
      server.refuse(ACKNOWLEDGEMENT_ROUTE, 'ALREADY_ACKNOWLEDGED', {
        ackBy: 'Night desk',
      });

      await pressButton('Acknowledge alarm');

      expect(server.listRequests(commentRoute)).toMatchObject([
        {body: {comment: 'Delivery'}},
      ]);
      expect(screen.getByText(/^Your comment was added/)).toBeOnTheScreen();
    });

    it('offers to add the comment that is being typed', async () => {
      const {server, eventLog} = await typeComment();
      await changeServer(() => eventLog.acknowledgeAlarm('1', 'Night desk'));

      await pressButton('Add comment');

      expect(server.listRequests(commentRoute)).toMatchObject([
        {body: {comment: 'Delivery'}},
      ]);
    });

    it("repeats an unconfirmed comment's key after the sheet is reopened", async () => {
      const {server, eventLog} = await typeComment();
      await changeServer(() => eventLog.acknowledgeAlarm('1', 'Night desk'));
      await pressButton('Cancel');
      await pressButton(/^Door forced open/);
      await pressButton('Add comment');
      fillField('Comment', 'Delivery');
      server.loseNextResponse(commentRoute);
      await pressButton('Add comment');
      await pressButton('Cancel');
      await pressButton('Add comment');

      await pressButton('Add comment');

      const [key, ...retryKeys] = listIdempotencyKeys(server, commentRoute);
      expect(retryKeys).toEqual([key]);
    });

    it("shows the further comment in the alarm's detail", async () => {
      const {eventLog} = await typeComment();
      await changeServer(() => eventLog.acknowledgeAlarm('1', 'Night desk'));
      await pressButton('Add comment');

      await pressButton(/^Door forced open/);

      expect(screen.getByText('Delivery')).toBeOnTheScreen();
    });
  });

  it('keeps the comment across an expired session', async () => {
    await openSheet();
    fillField(COMMENT_LABEL, 'Delivery');
    await advanceTime(15 * 60_000);
    await submitSignIn();

    await pressButton('Acknowledge');

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Delivery');
  });

  it("reports no conflict for the operator's own message that precedes the response", async () => {
    const {server, eventLog} = await openSheet();
    delayResponses(server, ACKNOWLEDGEMENT_ROUTE, () =>
      eventLog.acknowledgeAlarm('1', 'Front desk'),
    );

    await pressButton('Acknowledge alarm');

    expect(screen.getByRole('button', {name: 'Acknowledge alarm'})).toBeBusy();
    expect(screen.queryByText(/^Already acknowledged/)).toBeNull();
  });

  it('shows "Not permitted" and keeps the comment when the server refuses', async () => {
    const {server} = await openSheet();
    server.refuse(ACKNOWLEDGEMENT_ROUTE, 'NOT_PERMITTED');

    fillField(COMMENT_LABEL, 'Delivery');
    await pressButton('Acknowledge alarm');

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Delivery');
  });

  it('is disabled while offline', async () => {
    const {server} = await openSheet();

    await changeServer(() => server.setIsReachable(false));

    expect(
      screen.getByRole('button', {name: 'Acknowledge alarm'}),
    ).toBeDisabled();
  });

  it('is not offered without the permission', async () => {
    await openEvents({
      seedEvents: eventLog => eventLog.addAlarm(),
      session: {permissions: ['events.view']},
    });

    expect(screen.getByText('Door forced open')).toBeOnTheScreen();
    expect(screen.queryByText('Acknowledge')).toBeNull();
  });
});

describe('Alarms on Home', () => {
  it('says that there is none', async () => {
    await renderAppWithEvents();

    expect(screen.getByText('No unacknowledged alarms')).toBeOnTheScreen();
  });

  it('shows the count and the worst alarm as they arrive', async () => {
    const {eventLog} = await renderAppWithEvents({
      seedEvents: log => log.addAlarm(),
    });

    await changeServer(() => eventLog.addAlarm({message: 'Loading dock'}));
    await advanceTime(1000);

    expect(
      screen.getByRole('button', {name: '09:41 · 2 unacknowledged alarms'}),
    ).toHaveTextContent(/^Door forced open · Loading dock/);
  });

  it('opens the filtered list, also over an open detail', async () => {
    await openEvents({
      seedEvents(eventLog) {
        eventLog.addAlarm();
        eventLog.addEvent();
      },
    });
    await pressButton(/^Access granted/);
    await openArea('Home');

    await pressButton(/· 1 unacknowledged alarm/);

    expect(screen.getByRole('button', {name: 'Alarms 1'})).toBeSelected();
    expect(screen.queryByText('Access granted')).toBeNull();
  });

  it('is absent without the permission to view events', async () => {
    const {server} = await renderAppWithEvents({
      session: {permissions: ['cards.view']},
    });

    expect(screen.queryByText(/alarm/)).toBeNull();
    expect(server.listRequests('GET /events')).toEqual([]);
  });

  it('lists the four latest swipes on a tablet, live', async () => {
    setWindowSize(1194, 834);
    const {eventLog} = await renderAppWithEvents({
      seedEvents: log => log.addEvents(5),
    });

    await changeServer(() => eventLog.addEvents(1));

    expect(screen.getByText('Door 6')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Door \d$/)).toHaveLength(4);
  });
});
