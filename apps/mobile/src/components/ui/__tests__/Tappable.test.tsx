import { TAP_GUARD_MS } from '@card-show/core';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, Stack, SwitchRow, TapSubject } from '..';
import { noteUncovered, TapGuard } from '../tapGuard';

let now = 0;
const aim = () => (now += TAP_GUARD_MS);
beforeEach(() => {
  aim();
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});

const FINGER = { nativeEvent: { pageX: 50, pageY: 120 } };
const land = (role: string) => fireEvent(screen.getByRole(role), 'startShouldSetResponderCapture', FINGER);
const lift = () => fireEvent.press(screen.getByRole('button'), FINGER);

describe('a button', () => {
  const onPress = jest.fn();
  const button = (label: string, subject = 'Ann') => (
    <Stack>
      <TapSubject value={subject}>
        <Button label={label} onPress={onPress} />
      </TapSubject>
    </Stack>
  );
  function takes(tap: () => unknown = () => [land('button'), lift()]) {
    onPress.mockClear();
    tap();
    return onPress.mock.calls.length === 1;
  }

  test('takes no tap just after it appears, changes its label, or passes to another person', () => {
    render(<Stack>{null}</Stack>);
    for (const next of [button('Approve'), button('Deny'), button('Deny', 'Bob')]) {
      screen.rerender(next);
      expect(takes()).toBe(false);
      aim();
      expect([takes(), takes()]).toEqual([true, true]);
    }
  });

  test('goes by when the finger landed, and always obeys a screen reader', () => {
    render(button('Approve'));
    expect(takes(() => fireEvent.press(screen.getByRole('button'), { nativeEvent: {} }))).toBe(true);
    expect(takes(() => [land('button'), aim(), lift()])).toBe(false);
  });
});

test('a switch that has just appeared is not flipped', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Pause alerts" value={false} onChange={onChange} />);
  for (const flips of [0, 1]) {
    land('switch');
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    expect(onChange).toHaveBeenCalledTimes(flips);
    aim();
  }
});

describe('a control 100 wide and 50 high, 100 from the top', () => {
  function place() {
    const view = {
      isConnected: true,
      offsetParent: null,
      offsetLeft: 0,
      offsetTop: 100,
      offsetWidth: 100,
      offsetHeight: 50,
      scrolled: 0,
      getBoundingClientRect: () => ({ x: 0, y: view.offsetTop - view.scrolled, width: 100, height: 50 }),
    };
    const guard = new TapGuard();
    guard.watch(() => view as never);
    guard.locate(new Map());
    function change(to: Partial<typeof view>) {
      Object.assign(view, to);
      guard.locate(new Map());
    }
    return { view, change, takesAt: (y: number) => guard.accept({ x: 50, y, at: now }) };
  }

  test('that moves takes a tap only where it was before too', () => {
    const { change, takesAt } = place();
    change({ offsetTop: 130 });
    expect([takesAt(170), takesAt(140)]).toEqual([false, true]);
  });

  test('has not moved by being scrolled', () => {
    const { change, takesAt } = place();
    change({ scrolled: 90 });
    expect(takesAt(20)).toBe(true);
  });

  test('takes neither the second tap on another control, nor one aimed at a toast that has just gone', () => {
    const [above, below] = [place(), place()];
    expect([above.takesAt(120), below.takesAt(125)]).toEqual([true, false]);
    aim();
    noteUncovered(above.view as never);
    expect(below.takesAt(120)).toBe(false);
    aim();
    expect(below.takesAt(120)).toBe(true);
  });
});
