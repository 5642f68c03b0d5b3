import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {buildCard} from '../../support/cardBuilders';
import {
  isCardEditorOpen,
  openCard,
  startNewCard,
} from '../../support/cardFixtures';
import {FAKE_JPEG_BYTES} from '../../support/fakePhotos';
import {
  advanceTime,
  fillField,
  pressButton,
  submitSignIn,
} from '../../support/steps';

const UPLOAD_ROUTE = 'PUT /cards/new-card/photo';

async function openCropView() {
  const app = await startNewCard();
  await pressButton('Take photo');
  // A square of 300 points shows the 1200 px of the picture's width.
  fireEvent(screen.getByLabelText('Photo in the crop square'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 500}},
  });
  await advanceTime();
  return app;
}

async function startCardWithPhoto() {
  const app = await openCropView();
  await pressButton('Use photo');
  return app;
}

async function performGesture(testId: string, event: Record<string, number>) {
  const gesture = createGestureController(testId);
  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(event);
    gesture.end();
  });
  await advanceTime();
}

describe('the crop view', () => {
  it('starts with the largest centered square', async () => {
    const {services} = await startCardWithPhoto();

    expect(services.photos.croppedRegions).toEqual([
      {x: 0, y: 200, side: 1200},
    ]);
  });

  it('names the cardholder', async () => {
    await openCropView();

    expect(screen.getByRole('heading', {name: 'Sam Marino'})).toBeOnTheScreen();
  });

  it('follows a drag', async () => {
    const {services} = await openCropView();

    await performGesture('cropPan', {translationX: 0, translationY: 25});
    await pressButton('Use photo');

    expect(services.photos.croppedRegions).toEqual([
      {x: 0, y: 100, side: 1200},
    ]);
  });

  it('follows a pinch', async () => {
    const {services} = await openCropView();

    await performGesture('cropPinch', {scale: 2});
    await pressButton('Use photo');

    expect(services.photos.croppedRegions).toEqual([
      {x: 300, y: 500, side: 600},
    ]);
  });

  it("zooms through a screen reader's slider action", async () => {
    await openCropView();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    await advanceTime();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '125%',
    });
  });

  it('opens for a gallery picture too', async () => {
    const {services} = await startNewCard();

    await pressButton('Choose from gallery');

    expect(services.photos.pickedSources).toEqual(['gallery']);
    expect(screen.getByRole('button', {name: 'Use photo'})).toBeOnTheScreen();
  });

  it('returns to the filled form without a photo when it is closed', async () => {
    await openCropView();

    await pressButton('Close');

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
    expect(screen.queryByRole('img', {name: 'Badge photo'})).toBeNull();
  });

  it('stays open and says so when the encoding fails', async () => {
    const {services} = await openCropView();
    services.photos.cropPhoto = () => Promise.reject(new Error('Disk full'));

    await pressButton('Use photo');

    expect(screen.getByText(/could not be prepared/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retake'})).toBeOnTheScreen();
  });
});

describe('the picked file', () => {
  it.each(['Use photo', 'Close'])('is deleted after "%s"', async buttonName => {
    const {services} = await openCropView();

    await pressButton(buttonName);

    expect([...services.photos.temporaryUris]).toEqual([]);
  });

  it('is deleted when a retake replaces it', async () => {
    const {services} = await openCropView();

    await pressButton('Retake');

    expect([...services.photos.temporaryUris]).toEqual(['file:///photo-2.jpg']);
  });

  it('is deleted when the session ends', async () => {
    const {server, services} = await openCropView();

    act(() => server.refuseSocketSession());
    await advanceTime();

    expect([...services.photos.temporaryUris]).toEqual([]);
  });
});

describe('saving a photo', () => {
  it('uploads its bytes to the created card', async () => {
    const {server} = await startCardWithPhoto();

    await pressButton('Save card');

    const [upload] = server.listRequests(UPLOAD_ROUTE);
    expect(new Uint8Array(upload?.body as ArrayBuffer)).toEqual(
      FAKE_JPEG_BYTES,
    );
  });

  it('reports a failed upload separately from the saved card', async () => {
    const {server} = await openCard();
    server.refuse('PUT /cards/card-1/photo', 'INTERNAL_ERROR');
    await pressButton('Take photo');
    await pressButton('Use photo');

    await pressButton('Save card');

    expect(screen.getByText('Card saved, but not its photo')).toBeOnTheScreen();
  });

  it('retries the photo alone after a failed upload', async () => {
    const {server} = await startCardWithPhoto();
    const createdCard = buildCard({id: 'new-card'});
    server.respond('POST /cards', createdCard);
    server.respond('GET /cards/new-card', createdCard);
    server.refuse(UPLOAD_ROUTE, 'INTERNAL_ERROR');
    await pressButton('Save card');
    server.respond(UPLOAD_ROUTE, createdCard);

    await pressButton('Retry photo');

    expect(server.listRequests('POST /cards')).toHaveLength(1);
    expect(server.listRequests('PUT /cards/new-card')).toEqual([]);
    expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
    expect(isCardEditorOpen()).toBe(false);
  });

  it('removes the stored one', async () => {
    const {server} = await openCard(buildCard({photoId: 'photo-1'}));
    await pressButton('Change photo');
    await pressButton('Remove photo');

    await pressButton('Save card');

    expect(server.listRequests('DELETE /cards/card-1/photo')).toHaveLength(1);
  });

  it('opens the camera for a new one once the sheet has closed', async () => {
    const {services} = await openCard(buildCard({photoId: 'photo-1'}));
    await pressButton('Change photo');

    await pressButton('Take photo');
    await advanceTime();

    expect(services.photos.pickedSources).toEqual(['camera']);
  });
});

describe('a denied camera permission', () => {
  async function denyCamera() {
    const app = await startNewCard();
    app.services.photos.refusals.camera = {status: 'denied'};
    await pressButton('Take photo');
    return app;
  }

  it('is explained', async () => {
    await denyCamera();

    expect(screen.getByText(/uses the camera only to/)).toBeOnTheScreen();
  });

  it('offers to open the settings', async () => {
    const {services} = await denyCamera();

    await pressButton('Open settings');

    expect(services.photos.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('leaves the gallery available', async () => {
    await denyCamera();

    await pressButton('Choose from gallery');

    expect(screen.getByRole('button', {name: 'Use photo'})).toBeOnTheScreen();
  });

  it('lets the card save without a photo when the gallery is denied too', async () => {
    const {server, services} = await denyCamera();
    services.photos.refusals.gallery = {status: 'denied'};
    await pressButton('Choose from gallery');
    expect(screen.getByText(/save the card without a photo/)).toBeOnTheScreen();

    await pressButton('Save card');

    expect(server.listRequests('POST /cards')).toHaveLength(1);
    expect(server.listRequests(UPLOAD_ROUTE)).toEqual([]);
  });
});

describe('an expired session', () => {
  it('keeps a new card with its PIN and photo for the next sign-in', async () => {
    const {server} = await startCardWithPhoto();
    fillField('PIN (optional)', '0123');
    await advanceTime(15 * 60_000);

    await submitSignIn();
    expect(screen.getByText('Your unsaved input is back.')).toBeOnTheScreen();
    await pressButton('Save card');

    expect(server.listRequests('POST /cards')).toMatchObject([
      {body: {lastName: 'Marino', pin: '0123'}},
    ]);
    expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  it('keeps the revision that an edit started from', async () => {
    const {server} = await openCard();
    fillField('Last name', 'Chen');
    await advanceTime(15 * 60_000);
    server.respond('GET /cards/card-1', buildCard({revision: 2}));

    await submitSignIn();
    await advanceTime();

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Chen');
    expect(screen.getByText(/^Someone else changed/)).toBeOnTheScreen();
  });
});
