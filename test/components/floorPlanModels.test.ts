import {
  clampTransform,
  INITIAL_TRANSFORM,
  MAX_ZOOM,
  scaleTransform,
} from '../../src/components/floorPlans/viewportModel';
import {findFreePosition, movePin} from '../../src/domain/floorPlanForm';

const GEOMETRY = {
  viewportSize: {width: 348, height: 248},
  imageSize: {width: 300, height: 200},
};
const CENTER = {x: 0, y: 0};
const PIN = {targetType: 'door', targetId: 'd1', x: 0.5, y: 0.5} as const;

describe('the viewport', () => {
  it('keeps the point under a pinch in place', () => {
    expect(
      scaleTransform(GEOMETRY, INITIAL_TRANSFORM, 2, {x: 100, y: -50}),
    ).toEqual({x: -100, y: 50, zoom: 2});
  });

  it('stops at the maximum zoom', () => {
    expect(scaleTransform(GEOMETRY, INITIAL_TRANSFORM, 100, CENTER).zoom).toBe(
      MAX_ZOOM,
    );
  });

  it("stops a pan at the image's margin", () => {
    expect(clampTransform(GEOMETRY, {x: 999, y: -999, zoom: 2})).toEqual({
      x: 150,
      y: -100,
      zoom: 2,
    });
  });
});

describe('a pin', () => {
  it("stops at the image's edge", () => {
    expect(movePin([PIN], 'd1', {x: 2, y: -2})).toEqual([{...PIN, x: 1, y: 0}]);
  });

  it('is added beside the one at the center', () => {
    expect(findFreePosition([PIN], PIN, {x: 0.1, y: 0.1})).toEqual({
      x: 0.6,
      y: 0.5,
    });
  });
});
