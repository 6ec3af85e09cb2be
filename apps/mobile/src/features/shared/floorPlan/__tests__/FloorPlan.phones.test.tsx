import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderPart } from '../../../../testing/render';
import { CameraRig } from '../CameraRig';
import { FloorPlan } from '../FloorPlan';
import { cameraOn, panned, stageFor } from '../geometry';

const viewport = { width: 390, height: 500 };
const tables = Array.from({ length: 1000 }, (_, n) => ({
  id: `${n}`,
  label: `T${n}`,
  x: (n % 40) / 40,
  y: Math.floor(n / 40) / 25,
}));
const floorPlan = { id: 'plan', url: '/images/plan', width: 3000, height: 2250 };
const goal = tables[500]!;

test('opens centred on its focus, which a tap in the middle then finds', async () => {
  const onTap = jest.fn();
  const pins = [{ table: goal, icon: 'navigate', tone: 'accent', spoken: 'The goal' } as const];
  await renderPart(
    <FloorPlan floor={{ floorPlan, tables, vendors: [] }} focus={goal} pins={pins} onTap={onTap} quickTaps />,
  );
  fireEvent(screen.getByTestId('floor-plan'), 'layout', { nativeEvent: { layout: viewport } });
  expect(screen.getByLabelText('The goal')).toBeTruthy();

  await act(async () => fireGestureHandler(getByGestureTestId('plan-tap'), [{ state: State.END, x: 195, y: 250 }]));
  expect(onTap).toHaveBeenCalledWith({ table: goal, point: { x: goal.x, y: goal.y } });
});

test('the markers are drawn again when a drag ends, and not on its frames', () => {
  const stage = stageFor(viewport, floorPlan, tables);
  const rig = new CameraRig(stage, cameraOn(goal, stage));
  const redraw = jest.fn();
  rig.subscribe(redraw);
  for (let frame = 0; frame < 60; frame += 1) rig.move(panned(rig.camera, { x: -2, y: 1 }, stage));
  expect(redraw).not.toHaveBeenCalled();
  rig.redraw();
  expect(redraw).toHaveBeenCalledTimes(1);
  expect(rig.getDrawn()).toBe(rig.camera);
});
