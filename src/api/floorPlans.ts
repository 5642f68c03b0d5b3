import {fromByteArray} from 'base64-js';
import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type FloorPlan = Schemas['FloorPlan'];
export type FloorPlanImage = Schemas['FloorPlanImage'];
export type FloorPlanPin = Schemas['FloorPlanPin'];

/** Allows for 10 MB over a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 300_000;
const PNG_FIRST_BYTE = 0x89;

export async function listFloorPlans(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listFloorPlans'>>('/floor-plans');
  return data.items;
}

export async function createFloorPlan(
  api: WriteClient,
  floorPlan: Schemas['NewFloorPlan'],
) {
  const {data} = await api.post<FloorPlan>('/floor-plans', floorPlan);
  return data;
}

export async function updateFloorPlan(
  api: WriteClient,
  floorPlanId: string,
  update: Schemas['FloorPlanUpdate'],
) {
  const {data} = await api.put<FloorPlan>(
    `/floor-plans/${floorPlanId}`,
    update,
  );
  return data;
}

export async function deleteFloorPlan(api: WriteClient, floorPlanId: string) {
  await api.delete(`/floor-plans/${floorPlanId}`);
}

export async function uploadFloorPlanImage(
  api: ApiClient,
  content: ArrayBuffer,
) {
  const {data} = await api.post<FloorPlanImage>('/floor-plan-images', content, {
    headers: {'Content-Type': getContentType(new Uint8Array(content))},
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

/** Returns a data URI, so that no Image needs the token and no disk cache outlives the session. */
export async function getFloorPlanImageUri(api: ApiClient, imageId: string) {
  const {data} = await api.get<ArrayBuffer>(`/floor-plan-images/${imageId}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(data);
  return `data:${getContentType(bytes)};base64,${fromByteArray(bytes)}`;
}

function getContentType(bytes: Uint8Array): string {
  return bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
}
