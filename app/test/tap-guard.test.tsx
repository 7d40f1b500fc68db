import { render, screen } from '@testing-library/react-native';
import { guardLastTap, Repeatable, TapGuard } from '../src/components/tap-guard';

const at = (pageX: number, pageY: number) => ({ nativeEvent: { pageX, pageY } });

/** Plays a touch in the order in which React Native sends its events. True if a control gets it. */
function touch(x: number, y: number, { endY = y, onRepeatable = false } = {}): boolean {
  const guard = screen.getByTestId('tap-guard');
  const swallowed = guard.props.onStartShouldSetResponderCapture(at(x, y));
  if (onRepeatable) guard.find((it) => it.props.onTouchStart).props.onTouchStart();
  guard.props.onTouchEndCapture(at(x, endY));
  return !swallowed;
}

beforeAll(() => void jest.useFakeTimers());
beforeEach(() => {
  jest.advanceTimersByTime(60_000);
  render(
    <TapGuard>
      <Repeatable>{null}</Repeatable>
    </TapGuard>,
  );
});

test('a second tap near the first is swallowed for half a second, and one elsewhere is not', () => {
  expect(touch(100, 600)).toBe(true);
  guardLastTap();
  jest.advanceTimersByTime(250);
  expect(touch(120, 585)).toBe(false);
  jest.advanceTimersByTime(250);
  expect(touch(100, 600)).toBe(true);
  guardLastTap();
  expect(touch(100, 540)).toBe(true);
});

test('on a screen that stays, the same control waits and its neighbour does not', () => {
  touch(100, 600);
  expect(touch(105, 605)).toBe(false);
  expect(touch(100, 622)).toBe(true);
});

test('a tap that slips is guarded too', () => {
  touch(100, 600, { endY: 620 });
  expect(touch(100, 600)).toBe(false);
});

test('a clock that is put back blocks nothing', () => {
  touch(100, 600);
  jest.setSystemTime(Date.now() - 3_600_000);
  jest.advanceTimersByTime(500);
  expect(touch(100, 600)).toBe(true);
});

test('a screen that comes late is guarded from when it comes', () => {
  touch(100, 600);
  jest.advanceTimersByTime(2000);
  guardLastTap();
  jest.advanceTimersByTime(250);
  expect(touch(100, 600)).toBe(false);
});

test('neither scrolling nor a repeatable control holds up the next touch', () => {
  touch(100, 600, { endY: 300 });
  expect(touch(100, 600, { onRepeatable: true })).toBe(true);
  expect(touch(100, 600, { onRepeatable: true })).toBe(true);
});
