import { expect } from 'expect';

export const TYPED = {
  description: 'Lift stuck',
  locationText: 'Tower 9',
  residentName: 'Ana Ruiz',
  residentPhone: '555 0142',
};

/** Asserts a rejected form that names `cause` and still holds TYPED. */
export function expectRejection(response, status, cause) {
  expect(response.status).toBe(status);
  [cause, ...Object.values(TYPED)].forEach(text =>
    expect(response.text).toContain(text),
  );
}
