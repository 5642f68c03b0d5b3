import express from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {z} from 'zod';
import {denialReasonSchema} from '../../src/access/decideAccess.js';
import {partitionSchema} from '../../src/equipment/schemas.js';
import {eventTypeSchema} from '../../src/events/eventTypes.js';
import {eventDetailsSchema} from '../../src/events/schemas.js';
import {handleError} from '../../src/http/errorHandler.js';
import {parseInput} from '../../src/api/router.js';
import {equipmentIdSchema, timestampSchema} from '../../src/common/schemas.js';
import type {ActivityGenerator} from './activityGenerator.js';
import type {EquipmentSimulator} from './equipmentSimulator.js';

const cardNumberSchema = z.string().regex(/^\d{1,20}$/);

const eventRequestSchema = z.object({
  type: eventTypeSchema,
  sourceId: equipmentIdSchema,
  time: timestampSchema.optional(),
  cardNumber: cardNumberSchema.optional(),
  denialReason: denialReasonSchema.optional(),
  details: eventDetailsSchema.optional(),
});

const swipeRequestSchema = z.object({
  doorId: equipmentIdSchema,
  cardNumber: cardNumberSchema,
});

const cabSwipeRequestSchema = z.object({
  cabId: equipmentIdSchema,
  cardNumber: cardNumberSchema,
});

const doorRequestSchema = z.object({
  state: z.enum(['forced', 'heldOpen', 'open', 'offline', 'normal']),
});

const relayRequestSchema = z.object({isStuck: z.boolean()});

const partitionRequestSchema = partitionSchema.pick({state: true});

const connectionRequestSchema = z.object({isOnline: z.boolean()});

const settingsRequestSchema = z
  .strictObject({
    isEventGeneratorEnabled: z.boolean(),
    isConfirmationEnabled: z.boolean(),
    isRelockAvailable: z.boolean(),
    isRecorderOnline: z.boolean(),
    version: z.string().regex(/^\d+(\.\d+)*$/),
  })
  .partial();

/** The simulator's control API. It has no authentication. */
export function createControlApi(
  simulator: EquipmentSimulator,
  generator: ActivityGenerator,
  logger: Logger,
): express.Express {
  const app = express();
  app.use(pinoHttp({logger, autoLogging: false}), express.json());

  app.post('/events', async (request, response) => {
    const {time, ...fields} = parseInput(eventRequestSchema, request.body);
    const event = {...fields, time: time ? new Date(time) : new Date()};
    await simulator.reportEvent(event);
    response.status(201).json(event);
  });

  app.post('/swipes', async (request, response) => {
    const {doorId, cardNumber} = parseInput(swipeRequestSchema, request.body);
    response.status(201).json(await simulator.swipeCard(doorId, cardNumber));
  });

  app.post('/cab-swipes', async (request, response) => {
    const {cabId, cardNumber} = parseInput(cabSwipeRequestSchema, request.body);
    response
      .status(201)
      .json(await simulator.swipeCardInCab(cabId, cardNumber));
  });

  app.put('/doors/:id', async (request, response) => {
    const {state} = parseInput(doorRequestSchema, request.body);
    await simulator.setDoorState(request.params.id, state);
    response.sendStatus(204);
  });

  app.put('/relays/:id', (request, response) => {
    const {isStuck} = parseInput(relayRequestSchema, request.body);
    simulator.setRelayStuck(request.params.id, isStuck);
    response.sendStatus(204);
  });

  app.put('/controllers/:id', async (request, response) => {
    const {isOnline} = parseInput(connectionRequestSchema, request.body);
    await simulator.setControllerOnline(request.params.id, isOnline);
    response.sendStatus(204);
  });

  app.delete('/controllers/:id/adoption', async (request, response) => {
    await simulator.setControllerNotAdopted(request.params.id);
    response.sendStatus(204);
  });

  app.put('/cameras/:id', (request, response) => {
    const {isOnline} = parseInput(connectionRequestSchema, request.body);
    simulator.setCameraOnline(request.params.id, isOnline);
    response.sendStatus(204);
  });

  app.put('/partitions/:id', (request, response) => {
    const {state} = parseInput(partitionRequestSchema, request.body);
    simulator.setPartitionState(request.params.id, state);
    response.sendStatus(204);
  });

  app.patch('/settings', (request, response) => {
    const settings = parseInput(settingsRequestSchema, request.body);
    if (settings.isEventGeneratorEnabled !== undefined) {
      generator.setEnabled(settings.isEventGeneratorEnabled);
    }
    if (settings.isConfirmationEnabled !== undefined) {
      simulator.setConfirmationEnabled(settings.isConfirmationEnabled);
    }
    if (settings.isRelockAvailable !== undefined) {
      simulator.setRelockAvailable(settings.isRelockAvailable);
    }
    if (settings.isRecorderOnline !== undefined) {
      simulator.setRecorderOnline(settings.isRecorderOnline);
    }
    if (settings.version !== undefined) {
      simulator.setApiVersion(settings.version);
    }
    response.sendStatus(204);
  });

  app.use(handleError);
  return app;
}
