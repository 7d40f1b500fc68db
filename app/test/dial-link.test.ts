import { dialLink } from '../src/utils/dial-link';

test.each([
  ['01632 960123', 'tel:01632960123'],
  ['+49 (0)30 / 5550-123', 'tel:+49305550123'],
  ['Site: 01632 960123, office: 01632 960456', 'tel:01632960123'],
  ['01632 960123;*21#', 'tel:01632960123'],
  ['ask at the gate', null],
])('"%s" is dialled as %s', (typed, link) => {
  expect(dialLink(typed)).toBe(link);
});
