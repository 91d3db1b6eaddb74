import { hasAccess } from './access';

const entitlement = {
  active: true,
  productId: 'plus',
  expiresAt: null,
  checkedAt: '2027-01-04T12:00:00Z',
};

it.each([
  ['1 ms under 72 hours old', '2027-01-07T11:59:59.999Z', true],
  ['exactly 72 hours old', '2027-01-07T12:00:00Z', false],
  ['dated in the future', '2027-01-04T11:59:59Z', false],
])('for an active entitlement %s, at %s, returns %s', (_case, now, expected) => {
  expect(hasAccess(entitlement, new Date(now))).toBe(expected);
});

it('returns false for an inactive entitlement', () => {
  expect(hasAccess({ ...entitlement, active: false }, new Date(entitlement.checkedAt))).toBe(false);
});
